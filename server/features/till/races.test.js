import assert from "node:assert/strict";
import { after, afterEach, before, describe, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { inTransaction } from "../../platform/database.js";
import { hashToken } from "../../platform/keys.js";
import { onlyOnPostgres } from "../../testing/databases.js";
import { startServer } from "../../testing/servers.js";
import { assertLedgerSound, cardHolder, openTill, tillWith } from "../../testing/tills.js";
import { startSession } from "../accounts/index.js";
import { findCard, replaceCard } from "../ledger/index.js";
import { takePayment } from "./payments.js";

const ROUNDS = 12;
const times = (count, work) => Promise.all(Array.from({ length: count }, (_, n) => work(n)));
const outcomeOf = ({ status, body }) => body.error?.code ?? status;

function tally(replies) {
  const counts = {};
  for (const outcome of replies.map(outcomeOf)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

describe("two instances on one database", onlyOnPostgres, () => {
  let one, two, tills;
  const tillAt = (n) => tills[n % 2];
  const shopper = (balance_yen = 1000) => cardHolder(one.api, tills[0], { balance_yen });
  const cardIdOf = async ({ card }) => (await findCard(one.ctx, card.card_number)).id;

  /** Starts both at once, with a lead that shifts from round to round. */
  const race = (round, first, second) =>
    Promise.all([sleep(round % 4).then(first), sleep(round % 3).then(second)]);

  before(async () => {
    one = await startServer();
    two = await startServer({ database: one.database });
    const { key } = await openTill(one.api);
    tills = [tillWith(one.api, key), tillWith(two.api, key)];
  });
  afterEach(() => assertLedgerSound(one.ctx));
  after(() => two.close().then(one.close));

  test("one code at many tills pays once, and the phone on the other instance hears", async () => {
    const many = await times(16, (n) => openTill([one, two][n % 2].api));
    for (let round = 0; round < 4; round++) {
      const member = await shopper();
      const { code, path } = await member.showCode();
      const hearing = two.api.as(member.token).get(`${path}?wait=8`);
      const replies = await times(16, (n) => many[n].pay({ code, amount_yen: 10 }));
      assert.deepEqual(tally(replies), { 201: 1, code_used: 15 });
      const paid = replies.find(({ status }) => status === 201);
      assert.deepEqual((await hearing).body.payment, paid.body);
      assert.equal(await member.balance(), 990);
    }
  });

  test("one request sent many times is done once, and each copy gets its reply", async () => {
    const member = await shopper();
    const { card_token, plastic } = member;
    async function flood(kind, request_id, fields) {
      const replies = await times(16, (n) => tillAt(n)[kind]({ request_id, ...fields }));
      assert.equal(new Set(replies.map((r) => JSON.stringify([r.status, r.body]))).size, 1);
      return replies[0].body;
    }
    const paid = await flood("pay", "a", { code: (await member.showCode()).code, amount_yen: 300 });
    await flood("pay", "b", { ...plastic, amount_yen: 5000 });
    await flood("topUp", "c", { card_token, amount_yen: 50 });
    await flood("refund", "d", { payment_id: paid.id, amount_yen: 7 });
    assert.deepEqual(await flood("sell", "e", { card_token, points: 4 }), { points: 4 });
    assert.equal(await member.balance(), 757);
    assert.equal((await member.api.get("/v1/card/transactions")).body.items.length, 4);
  });

  test("payments never overdraw a card", async () => {
    const { plastic, balance } = await shopper();
    const replies = await times(24, (n) => tillAt(n).pay({ ...plastic, amount_yen: 70 }));
    assert.deepEqual(tally(replies), { 201: 14, insufficient_balance: 10 });
    assert.equal(await balance(), 20);
  });

  test("a payment against its cancels costs nothing, whichever is first", async () => {
    const { plastic, balance } = await shopper();
    for (let round = 0; round < ROUNDS * 2; round++) {
      const request_id = `cancelled ${round}`;
      const [paid, cancels] = await race(
        round,
        () => tills[0].pay({ request_id, ...plastic, amount_yen: 100 }),
        () => times(2, (n) => tillAt(n).cancel(request_id)),
      );
      assert.ok([201, "request_cancelled"].includes(outcomeOf(paid)));
      assert.deepEqual(tally(cancels), { 200: 2 });
      assert.equal(await balance(), 1000);
    }
  });

  test("refunds never pass their payment, with its cancel or a replacement among them", async () => {
    for (let round = 0; round < 4; round++) {
      const [lost, next] = [await shopper(), await shopper(0)];
      const ids = [await cardIdOf(lost), await cardIdOf(next)];
      const request_id = `refunded ${round}`;
      const paid = await tills[0].pay({ request_id, ...lost.plastic, amount_yen: 1000 });
      const refunds = (count) =>
        times(count, (n) => tillAt(n).refund({ payment_id: paid.body.id, amount_yen: 90 }));
      const [replies] = await Promise.all([refunds(8), replaceCard(two.ctx, ...ids)]);
      assert.deepEqual(tally(replies), { 201: 8 });
      if (round % 2) await Promise.all([refunds(8), tills[1].cancel(request_id)]);
      else assert.deepEqual(tally(await refunds(8)), { 201: 3, over_refund: 5 });
      assert.deepEqual([await lost.balance(), await next.balance()], [0, round % 2 ? 1000 : 990]);
    }
  });

  test("top-ups stop at the cap", async () => {
    const { card_token, balance } = await shopper(90_000);
    const replies = await times(16, (n) => tillAt(n).topUp({ card_token, amount_yen: 3000 }));
    assert.deepEqual(tally(replies), { 201: 3, over_limit: 13 });
    assert.equal(await balance(), 99_000);
  });

  test("of many codes asked for at once, one is live", async () => {
    const { token } = await shopper();
    const issued = await times(12, (n) => [one, two][n % 2].api.as(token).post("/v1/pay-codes"));
    const replies = await times(12, (n) =>
      tillAt(n).pay({ code: issued[n].body.code, amount_yen: 1 }),
    );
    assert.deepEqual(tally(replies), { 201: 1, code_expired: 11 });
  });

  const endings = {
    "a new code": (phone) => phone.post("/v1/pay-codes"),
    "leaving the screen": (phone, { path }) => phone.delete(path),
    "a sign-out": (phone) => phone.post("/v1/auth/sign-out"),
    "an unlink": (phone) => phone.delete("/v1/card"),
    "a freeze": (phone, { card_number }) =>
      two.api.put(`/demo/cards/${card_number}`, { frozen: true }),
  };
  for (const [ending, end] of Object.entries(endings)) {
    test(`a payment against ${ending} has one outcome, which till and phone agree on`, async () => {
      for (let round = 0; round < ROUNDS; round++) {
        const member = await shopper();
        const { code, path } = await member.showCode();
        const laterPhone = two.api.as(await startSession(one.ctx, member.user.id));
        const [paid, told] = await race(
          round,
          () => tills[0].pay({ code, amount_yen: 100 }),
          async () => {
            const ended = await end(two.api.as(member.token), { path, ...member.plastic });
            assert.ok(ended.status < 300, JSON.stringify(ended.body));
            return (await laterPhone.get(path)).body;
          },
        );
        const { balance_yen } = await findCard(one.ctx, member.card.card_number);
        assert.deepEqual(
          [outcomeOf(paid), told.status, told.payment, balance_yen],
          paid.status === 201
            ? [201, "used", paid.body, 900]
            : ["code_expired", "expired", null, 1000],
        );
      }
    });
  }

  test("whatever ends a code waits for a payment that has yet to commit", async () => {
    const expiry = () => two.api.advance(300);
    for (const [ending, end] of Object.entries({ ...endings, expiry })) {
      const member = await shopper();
      const { code, path } = await member.showCode();
      const laterPhone = two.api.as(await startSession(one.ctx, member.user.id));
      const call = { requestId: ending, bodyHash: Buffer.alloc(32), language: "en" };
      let telling;
      const paid = await inTransaction(one.ctx, async (ctx) => {
        const reply = await takePayment(ctx, hashToken(tills[0].key), call, {
          code,
          amount_yen: 1,
        });
        const ended = end(two.api.as(member.token), { path, ...member.plastic });
        telling = ended.then(() => laterPhone.get(path));
        await sleep(150);
        return reply;
      });
      assert.equal((await telling).body.payment?.id, paid.body.id, ending);
    }
    await one.api.advance(300);
  });

  const { "a sign-out": signOut, "an unlink": unlink, "a freeze": freeze } = endings;
  const deletion = (phone) => phone.delete("/v1/me");
  test("a code asked for during a sign-out, unlink, freeze or deletion is refused or ended", async () => {
    for (let round = 0; round < ROUNDS * 4; round++) {
      const member = await shopper();
      const end = [signOut, unlink, freeze, deletion][Math.floor(round / ROUNDS)];
      const [issued, ended] = await race(
        round,
        () => member.api.post("/v1/pay-codes"),
        () => end(two.api.as(member.token), member.plastic),
      );
      assert.equal(ended.status, 204);
      const last =
        issued.status === 201 ? await tills[0].pay({ ...issued.body, amount_yen: 1 }) : issued;
      assert.match(String(outcomeOf(last)), /code_expired|unauthorized|card_required|card_frozen/);
    }
  });

  test("a code that one instance has called expired cannot pay on a slower clock", async () => {
    const member = await shopper();
    const { code, path } = await member.showCode();
    await two.api.advance(300);
    assert.equal((await two.api.as(member.token).get(path)).body.status, "expired");
    assert.equal(outcomeOf(await tills[0].pay({ code, amount_yen: 1 })), "code_expired");
  });
});
