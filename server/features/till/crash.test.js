import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { createDatabase, onlyOnPostgres, querySql } from "../../testing/databases.js";
import { runCommand, spawnServer } from "../../testing/processes.js";
import { cardHolder, openTill, tillWith } from "../../testing/tills.js";
import { referenceOf } from "../ledger/index.js";

const [LANES, OPENING, PRICE] = [8, 90_000, 3];

test("kill -9 under load loses no payment and doubles none", onlyOnPostgres, async (t) => {
  const { location, drop } = await createDatabase();
  const start = () => spawnServer(["demo", "--database", location]);
  const servers = await Promise.all([start(), start()]);
  t.after(() => Promise.all(servers.map((server) => server.stop("SIGKILL"))).then(drop));
  const till = await openTill(servers[0].api);
  const members = await Promise.all(
    Array.from({ length: LANES }, () => cardHolder(servers[0].api, till, { balance_yen: OPENING })),
  );
  const acknowledged = [];
  let lostReplies = 0;
  let isOver = false;

  /** As a real till does: the same request again, at the other instance, until it is answered. */
  async function insist(turn, call) {
    for (; ; turn++) {
      try {
        return await call(servers[turn % 2].api);
      } catch {
        lostReplies++;
        await sleep(5);
      }
    }
  }

  // Even lanes pay by code on a card of their own; odd lanes share one plastic card.
  async function runLane({ token }, lane) {
    for (let n = 0; !isOver; n++) {
      const issued =
        lane % 2 === 0 && (await insist(n, (api) => api.as(token).post("/v1/pay-codes")));
      const payer = issued ? { code: issued.body.code } : members[1].plastic;
      const fields = { request_id: `${lane}-${n}`, ...payer, amount_yen: PRICE };
      const { status, body } = await insist(n, (api) => tillWith(api, till.key).pay(fields));
      // A request for a code that the dead instance had sent on may still replace this one.
      if (body.error?.code === "code_expired") continue;
      assert.equal(status, 201, JSON.stringify(body));
      acknowledged.push(body.id);
    }
  }

  async function afterMorePayments() {
    const goal = acknowledged.length + 100;
    while (acknowledged.length < goal && !isOver) await sleep(5);
  }

  async function killEachInTurn() {
    for (const victim of [0, 1]) {
      await afterMorePayments();
      await servers[victim].stop("SIGKILL");
      servers[victim] = await start();
    }
    await afterMorePayments();
  }

  const runs = [killEachInTurn(), ...members.map(runLane)];
  await Promise.race(runs).finally(() => (isOver = true));
  await Promise.all(runs);

  const entries = await querySql(
    location,
    `select e.id from ledger_entries e join issued_cards c on c.id = e.card_id
      where e.kind = 'payment' and c.card_number = any ($1)`,
    [members.map(({ card }) => card.card_number)],
  );
  assert.ok(lostReplies > 0);
  assert.deepEqual(entries.map(({ id }) => referenceOf(id)).sort(), acknowledged.sort());
  const verified = await runCommand(["verify", "--database", location]);
  assert.equal(verified.code, 0, verified.output);
  t.diagnostic(`${acknowledged.length} payments, ${lostReplies} unanswered calls`);
});
