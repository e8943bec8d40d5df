import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, afterEach, before, describe, test } from "node:test";
import { onlyOnPostgres } from "../../testing/databases.js";
import { startServer } from "../../testing/servers.js";
import { assertLedgerSound, cardHolder, openTill } from "../../testing/tills.js";

describe("payments that arrive in the same instant", () => {
  let server, till;
  const shoppers = (count) =>
    Promise.all(
      Array.from({ length: count }, () => cardHolder(server.api, till, { balance_yen: 1000 })),
    );
  const balancesOf = (members) => Promise.all(members.map(({ balance }) => balance()));

  // Injected, since sockets would spread them over several turns of the event loop.
  async function pay({ key = till.key, ...fields }) {
    const reply = await server.app.inject({
      method: "POST",
      url: "/till/v1/payments",
      headers: { authorization: `Bearer ${key}` },
      body: { request_id: randomUUID(), amount_yen: 100, ...fields },
    });
    return reply.json();
  }
  const outcomeOf = (body) => body.error?.code ?? body.balance_after_yen;
  const payAll = async (payments) => (await Promise.all(payments.map(pay))).map(outcomeOf);

  before(async () => {
    server = await startServer();
    till = await openTill(server.api);
  });
  afterEach(() => assertLedgerSound(server.ctx));
  after(() => server.close());

  test("commit together, and each till gets its own answer", async () => {
    const members = await shoppers(4);
    const { code } = await members[3].showCode();
    const outcomes = await payAll([
      { ...members[0].plastic, amount_yen: 1 },
      { ...members[1].plastic, key: "till_unknown" },
      { ...members[2].plastic, amount_yen: 5000 },
      { code, amount_yen: 4 },
    ]);
    assert.deepEqual(outcomes, [999, "unauthorized", "insufficient_balance", 996]);
    const commits = await server.ctx.db.rows("select distinct xmin::text from till_requests");
    assert.equal(commits.length, 1);
  });

  test("see each other: a repeat, a used code and a spent balance", async () => {
    const [first, second] = await shoppers(2);
    const { code } = await second.showCode();
    const payment = { ...first.plastic, request_id: "repeated", amount_yen: 600 };
    const outcomes = await payAll([
      payment,
      payment,
      { ...payment, amount_yen: 1 },
      { ...payment, request_id: "another" },
      { code },
      { code },
    ]);
    assert.deepEqual(outcomes, [
      400,
      400,
      "request_conflict",
      "insufficient_balance",
      900,
      "code_used",
    ]);
    assert.deepEqual(await balancesOf([first, second]), [400, 900]);
  });

  test("are each made once when the database refuses one of them", async () => {
    const members = await shoppers(3);
    const payments = members.map(({ plastic }, n) => ({ ...plastic, request_id: `refused ${n}` }));
    await server.ctx.db.run(
      "alter table till_requests add constraint faulty check (request_id <> 'refused 1')",
    );
    assert.deepEqual(await payAll(payments), [900, "internal_error", 900]);
    assert.deepEqual(await balancesOf(members), [900, 1000, 900]);
  });

  test("keep quotes, braces and the word NULL in a request id as text", async () => {
    const [{ plastic }] = await shoppers(1);
    const ids = ['a","b', "{c}\\", "NULL", " 支払 "];
    await payAll(ids.map((request_id) => ({ ...plastic, request_id })));
    for (const [n, id] of ids.entries()) {
      assert.equal((await till.ask(id)).body.reply.balance_after_yen, 900 - 100 * n);
    }
  });

  test("do not wait for another's locked card", onlyOnPostgres, async () => {
    const members = await shoppers(3);
    let held;
    await server.ctx.db.transaction(async (db) => {
      await db.run("select from issued_cards where card_token = $1 for update", [
        members[1].card_token,
      ]);
      const [first, second, third] = members.map(({ plastic }) => pay(plastic));
      held = second;
      assert.deepEqual((await Promise.all([first, third])).map(outcomeOf), [900, 900]);
    });
    assert.equal(outcomeOf(await held), 900);
    assert.deepEqual(await balancesOf(members), [900, 900, 900]);
  });
});
