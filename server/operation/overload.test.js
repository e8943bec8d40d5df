import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "../testing/client.js";
import { startServer } from "../testing/servers.js";
import { eventually } from "../testing/waiting.js";

const many = (length, call) => Array.from({ length }, call);
const isShedding = (logs) => logs.some((line) => line.includes("overloaded"));

test("a burst is served in full", async (t) => {
  const { api, close } = await startServer();
  t.after(close);
  const member = await api.member({ card: {} });
  const replies = await Promise.all(many(200, () => member.api.get("/v1/card/snapshot")));
  assert.deepEqual(new Set(replies.map(({ status }) => status)), new Set([200]));
});

test("behind a long queue, new requests get a 503 at once and count against no limit", async (t) => {
  const settings = { OVERLOAD_MS: 1000, DATABASE_POOL_SIZE: 2, DATABASE_TIMEOUT_SECONDS: 600 };
  const { api, app, ctx, logs, close } = await startServer({ settings });
  t.after(close);
  await app.scheduler.stop();
  const askForMail = () => api.post("/v1/auth/magic-link", { email: "busy@example.com" });

  let free;
  const freed = new Promise((resolve) => (free = resolve));
  const holders = many(2, () => ctx.db.connection(() => freed));
  const queued = many(300, () => api.get("/v1/brands"));
  try {
    await eventually(() => ctx.db.load().waiting >= 250 && isShedding(logs));
    for (const reply of await Promise.all(many(10, askForMail))) {
      assertRefused(reply, 503, "unavailable");
      assert.equal(reply.headers.get("retry-after"), "1");
    }
  } finally {
    free();
  }
  await Promise.all(holders);
  const served = (await Promise.all(queued)).filter(({ status }) => status === 200);
  assert.ok(served.length >= 249, "what was admitted is served");

  await eventually(async () => (await api.get("/healthz")).status === 200);
  const statuses = (await Promise.all(many(6, askForMail))).map(({ status }) => status);
  assert.deepEqual(statuses.sort(), [202, 202, 202, 202, 202, 429]);
});

test("an event loop that stays behind sheds too, and recovers", async (t) => {
  const { api, close } = await startServer({ live: true, settings: { OVERLOAD_MS: 100 } });
  t.after(close);
  const block = () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 400);
  const hog = setInterval(block, 0);
  const answers = (status) => async () => (await api.get("/healthz")).status === status;
  await eventually(answers(503)).finally(() => clearInterval(hog));
  await eventually(answers(200));
});
