import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { assertRefused } from "../testing/client.js";
import { createDatabase, onlyOnPostgres } from "../testing/databases.js";
import { officeClient } from "../testing/office.js";
import { findPostgres, startPostgres } from "../testing/postgres.js";
import { spawnServer } from "../testing/processes.js";
import { startServer } from "../testing/servers.js";
import { cardHolder, openTill } from "../testing/tills.js";
import { eventually, lockTable } from "../testing/waiting.js";

const ownCluster = { skip: onlyOnPostgres.skip || (!findPostgres() && "needs initdb") };
const impatient = { DATABASE_TIMEOUT_SECONDS: 2, LOG_LEVEL: "silent" };
const untilHealthy = (api) => eventually(async () => (await api.get("/healthz")).status === 200);

test("a database restart gives 503s, and then everything works again", ownCluster, async (t) => {
  const cluster = await startPostgres({ fsync: "off" });
  t.after(cluster.remove);
  const server = await spawnServer(["demo", "--database", cluster.url]);
  t.after(() => server.stop("SIGKILL"));
  const { api } = server;
  const till = await openTill(api);
  const holder = await cardHolder(api, till, { balance_yen: 1000 });

  for (const mode of ["fast", "immediate"]) {
    const { code, path } = await holder.showCode();
    const payment = { request_id: mode, code, amount_yen: 100 };
    const waiting = holder.api.get(`${path}?wait=8`);
    await sleep(300);
    const logged = server.output().length;
    cluster.stop(mode);

    assertRefused(await waiting, 503, "unavailable");
    const replies = [await api.get("/healthz"), await till.pay(payment)];
    for (const reply of replies) assertRefused(reply, 503, "unavailable");
    const staff = officeClient(server.url, { cookie: "office_session=any" });
    assert.equal((await staff.get("/office/audit")).status, 503);
    await eventually(() => server.output().includes("a job failed", logged));

    cluster.start();
    await untilHealthy(api);
    const waitingAgain = holder.api.get(`${path}?wait=8`);
    assert.equal((await till.pay(payment)).status, 201);
    assert.equal((await waitingAgain).body.status, "used");
  }
  assert.equal(await holder.balance(), 800);

  // Due in a moment, so that the scheduler sends it and not the control.
  const published_at = new Date(Date.now() + 3000).toISOString();
  await api.make("notices", { title: "再開", push: true, published_at });
  const inbox = async () => (await holder.api.get("/v1/push/inbox")).body.items;
  await eventually(async () => (await inbox()).some(({ title }) => title === "再開"));
  assert.doesNotMatch(server.output(), /a request failed/);
  assert.equal(await server.stop(), 0);
});

/** A loopback relay to the test's own database, which can fall silent as a lost network does. */
async function startRelayTo(location) {
  const { hostname, port } = new URL(location);
  const sockets = new Set();
  let isSilent = false;
  const keep = (socket) => (sockets.add(socket), socket.on("error", () => {}));
  const relay = net.createServer((near) => {
    keep(near);
    if (!isSilent) near.pipe(keep(net.connect(port || 5432, hostname))).pipe(near);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  return {
    url: Object.assign(new URL(location), { host: `127.0.0.1:${relay.address().port}` }).href,
    /** The connections that exist stay dead for good. */
    fallSilent() {
      isSilent = true;
      for (const socket of sockets) socket.unpipe();
    },
    recover: () => (isSilent = false),
    close() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

test("a database that falls silent holds no request for ever", onlyOnPostgres, async (t) => {
  const { location, drop } = await createDatabase();
  const relay = await startRelayTo(location);
  const settings = { ...impatient, DATABASE_POOL_SIZE: 3 };
  await (await startServer({ live: true, database: location })).close();
  const { api, close } = await startServer({ live: true, database: relay.url, settings });
  t.after(() => close().then(relay.close).then(drop));
  const burst = () => Promise.all(Array.from({ length: 10 }, () => api.get("/v1/brands")));
  await burst();

  relay.fallSilent();
  for (const reply of await burst()) assertRefused(reply, 503, "unavailable");
  relay.recover();
  await untilHealthy(api);

  // As after a failover: the old connections are dead while new ones work.
  relay.fallSilent();
  relay.recover();
  assert.ok((await burst()).some(({ status }) => status === 503));
  await eventually(async () => (await burst()).every(({ status }) => status === 200));
});

test(
  "a lock that is never freed gives a 503, but long work is not cut",
  onlyOnPostgres,
  async (t) => {
    const { api, ctx, database, close } = await startServer({ live: true, settings: impatient });
    t.after(close);
    const longWork = ctx.db.run("select pg_sleep(7)");
    const lock = await lockTable(database, "brands");
    assertRefused(await api.get("/v1/brands").finally(lock.release), 503, "unavailable");
    assert.equal(await longWork, 1);
  },
);
