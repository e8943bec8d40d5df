import assert from "node:assert/strict";
import { after, test } from "node:test";
import { assertRefused } from "../testing/client.js";
import { startServer } from "../testing/servers.js";

const { api, url, close } = await startServer();
after(close);

test("bodies are never coerced, and the refusal names the field", async () => {
  for (const balance_yen of ["100", true, null, 1.5]) {
    const error = assertRefused(
      await api.post("/demo/cards", { balance_yen }),
      400,
      "invalid_request",
    );
    assert.equal(error.field, "balance_yen");
  }
});

test("an empty body counts as {}; a broken or huge one is refused", async () => {
  const post = (body) =>
    fetch(`${url}/demo/cards`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body,
    });
  assert.equal((await post("")).status, 201);
  const asForm = (fields) =>
    fetch(`${url}/demo/cards`, { method: "POST", body: new URLSearchParams(fields) });
  assert.deepEqual([(await asForm({})).status, (await asForm({ pin: "1234" })).status], [201, 400]);
  assert.equal((await post("{")).status, 400);
  assertRefused(await api.post("/demo/cards", { pin: "1".repeat(65 * 1024) }), 413, "too_large");
  const member = await api.member();
  assertRefused(await member.api.patch("/v1/me", { push_token: "a\0b" }), 400, "invalid_request");
  assertRefused(await api.get("/v1/%zz"), 400, "invalid_request");
});

test("a number too large to hold is out of bounds", async () => {
  assertRefused(await api.get("/v1/stores?prefecture_code=1e400"), 400, "invalid_request");
});

test("refusals speak the caller's language", async () => {
  const messageFor = async (language) =>
    (await api.with({ "accept-language": language }).get("/v1/nothing")).body.error.message;
  assert.equal(await messageFor("ja-JP,en;q=0.5"), "見つかりませんでした。");
  assert.equal(await messageFor("en-GB,ja;q=0.5"), "We could not find that.");
  assert.equal(await messageFor("fr"), "We could not find that.");
});

test("the demo's faults fail, hang or drop the chosen paths until cleared", async () => {
  const member = await api.member();
  await api.put("/demo/faults", { fail: "error", path: "/v1/home" });
  assertRefused(await member.api.get("/v1/home"), 503, "unavailable");
  assert.equal((await member.api.get("/v1/me")).status, 200);

  await api.put("/demo/faults", { fail: "hang" });
  await assert.rejects(fetch(`${url}/v1/me`, { signal: AbortSignal.timeout(200) }), /timeout/);

  await api.put("/demo/faults", { fail: "drop" });
  await assert.rejects(member.api.patch("/v1/me", { notify_news: false }));
  await api.put("/demo/faults", {});
  assert.equal((await member.api.get("/v1/me")).body.notify_news, false);
});
