import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { createDatabase, onlyOnPostgres } from "../testing/databases.js";
import { signInAs } from "../testing/office.js";
import { runCommand, spawnServer } from "../testing/processes.js";
import { startServer } from "../testing/servers.js";
import { cardHolder, openTill } from "../testing/tills.js";
import { eventually, lockTable } from "../testing/waiting.js";

/** A bare connection that never closes by itself. `ended` gives all that it received. */
async function connectTo(url, sent) {
  const socket = net.connect(new URL(url).port, "127.0.0.1").on("error", () => {});
  await once(socket, "connect");
  let received = "";
  socket.on("data", (bytes) => (received += bytes)).write(sent);
  const ended = new Promise((resolve) => socket.on("close", () => resolve(received)));
  return { socket, ended, received: () => received };
}

const HEALTH = "GET /healthz HTTP/1.1\r\nHost: test\r\n\r\n";
const SIGN_IN = '{"email":"a@example.com","password":"unknown"}';
const HALF_A_POST = `POST /v1/auth/sign-in HTTP/1.1\r\nHost: test\r\nContent-Type: application/json\r\nContent-Length: ${SIGN_IN.length}\r\n\r\n`;

async function spawnDemo(t) {
  const { location, drop } = await createDatabase();
  const env = { DATABASE_TIMEOUT_SECONDS: "600" };
  const server = await spawnServer(["demo", "--database", location], { env });
  t.after(() => server.stop("SIGKILL").then(drop));
  const till = await openTill(server.api);
  const holder = await cardHolder(server.api, till, { balance_yen: 1000 });
  return { server, location, till, holder };
}

test("SIGTERM answers what has begun, and waits for no idle connection", async (t) => {
  const { server, holder } = await spawnDemo(t);
  const waiting = holder.api.get(`${(await holder.showCode()).path}?wait=8`);
  const unfinished = await connectTo(server.url, HALF_A_POST);
  const spare = await connectTo(server.url, "");
  await sleep(300);
  const keptAlive = await connectTo(server.url, HEALTH);
  await eventually(keptAlive.received);

  const exited = server.stop();
  assert.equal((await waiting).body.status, "issued");
  // The deadline would cut all three at once, so this order shows that none waited for it.
  await Promise.all([spare.ended, keptAlive.ended]);
  unfinished.socket.write(SIGN_IN);
  assert.match(await unfinished.ended, /^HTTP\/1.1 422.*bad_credentials/s);
  assert.equal(await exited, 0);
});

test("a payment in flight at SIGTERM is made and answered", onlyOnPostgres, async (t) => {
  const { server, location, till, holder } = await spawnDemo(t);
  const lock = await lockTable(location, "till_requests");
  const paying = till.pay({ ...holder.plastic, amount_yen: 300 });
  await lock.untilSomeoneWaits();
  const exited = server.stop();
  await eventually(() => server.output().includes("stopping"));
  await lock.release();
  assert.equal((await paying).status, 201);
  assert.equal(await exited, 0);
  assert.equal((await runCommand(["verify", "--database", location])).code, 0);
});

test(
  "a request that never ends does not keep a stopping server alive",
  onlyOnPostgres,
  async (t) => {
    const [stalled, stuck] = await Promise.all([spawnDemo(t), spawnDemo(t)]);
    const client = await connectTo(stalled.server.url, HEALTH + HALF_A_POST);
    await eventually(client.received);
    const lock = await lockTable(stuck.location, "till_requests");
    const paying = assert.rejects(stuck.till.pay({ ...stuck.holder.plastic, amount_yen: 300 }));
    await lock.untilSomeoneWaits();

    assert.deepEqual(await Promise.all([stalled.server.stop(), stuck.server.stop()]), [0, 1]);
    assert.match(stuck.server.output(), /stopped with work unfinished/);
    await Promise.all([paying, lock.release()]);
    assert.equal((await runCommand(["verify", "--database", stuck.location])).code, 0);
  },
);

test("silent, stalled and trickling clients are cut off", { timeout: 120_000 }, async (t) => {
  const { url, close } = await startServer({ live: true, settings: { CLIENT_TIMEOUT_SECONDS: 1 } });
  t.after(close);
  const head = "GET /healthz HTTP/1.1\r\nX-Slow: ";
  const longBody = HALF_A_POST.replace(/Length: \d+/, "Length: 60000");
  const sent = ["", head, HALF_A_POST, head, longBody];
  const clients = await Promise.all(sent.map((text) => connectTo(url, text)));
  const drip = setInterval(() => clients.slice(3).forEach(({ socket }) => socket.write(" ")), 100);
  t.after(() => clearInterval(drip));
  for (const { ended } of clients) assert.match(await ended, /^(HTTP\/1.1 408|$)/);
});

test(
  "an office page that works for a long time is no stalled client",
  onlyOnPostgres,
  async (t) => {
    const settings = { CLIENT_TIMEOUT_SECONDS: 3, DATABASE_TIMEOUT_SECONDS: 600 };
    const server = await startServer({ live: true, settings });
    t.after(server.close);
    const office = await signInAs(server, "admin");
    const lock = await lockTable(server.database, "audit_log");
    const page = office.get("/office/audit");
    await lock.untilSomeoneWaits();
    await sleep(4000);
    await lock.release();
    assert.equal((await page).status, 200);
  },
);
