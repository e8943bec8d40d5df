import assert from "node:assert/strict";
import { after, test } from "node:test";
import { assertRefused } from "../../testing/client.js";
import { startServer } from "../../testing/servers.js";
import { assertLedgerSound, cardHolder, openTill, tillWith } from "../../testing/tills.js";
import { findCard, setFrozen } from "../ledger/index.js";
import { revokeTerminal } from "./index.js";

const { api, app, ctx, logs, close } = await startServer();
after(() => assertLedgerSound(ctx).finally(close));
const till = await openTill(api, { store_id: "supermarket-shibuya" });
const gateway = await openTill(api, { scheme: true });
const shopper = () => cardHolder(api, till, { balance_yen: 1000, points: 7 });

test("a lookup leaves the code usable, and the payment is the history's row", async () => {
  const member = await shopper();
  const { code } = await member.showCode();
  const { card_token, balance_yen, points } = (await till.lookUp({ code })).body;
  assert.deepEqual([card_token, balance_yen, points], [member.card_token, 1000, 7]);

  const { status, body } = await till.pay({ code, amount_yen: 380 });
  const { id, card_id, occurred_at, ...figures } = body;
  assert.equal(status, 201);
  assert.match(id, /^\w{4}-\w{4}$/);
  assert.deepEqual(figures, {
    kind: "payment",
    channel: "app",
    status: "completed",
    store_name: "すみれマート 渋谷店",
    amount_yen: -380,
    balance_after_yen: 620,
  });
  assert.deepEqual((await member.api.get("/v1/card/transactions")).body.items, [body]);
  assertRefused(await till.lookUp({ code }), 422, "code_used");
});

test("the plastic pays with its stripe code, and the number alone never does", async () => {
  const { plastic, balance } = await shopper();
  const { card_number } = plastic;
  const pay = (fields) => till.pay({ amount_yen: 100, ...fields });
  assertRefused(await pay({ card_number }), 400, "invalid_request");
  assertRefused(await pay({ code: card_number }), 422, "code_unknown");
  assertRefused(await pay({ card_number, stripe_code: "wrong" }), 422, "card_unknown");
  assertRefused(await pay({ ...plastic, card_number: "0".repeat(16) }), 422, "card_unknown");
  assert.equal((await pay(plastic)).body.channel, "card");
  assert.equal(await balance(), 900);
  assert.ok(!logs.join().includes(plastic.stripe_code));
});

test("a frozen card is refused everywhere but in a refund", async () => {
  const { plastic, card_token } = await shopper();
  const paid = await till.pay({ ...plastic, amount_yen: 100 });
  await setFrozen(ctx, (await findCard(ctx, plastic.card_number)).id, true);
  assertRefused(await till.pay({ ...plastic, amount_yen: 1 }), 422, "card_frozen");
  assertRefused(await till.lookUp({ card_number: plastic.card_number }), 422, "card_frozen");
  assertRefused(await till.topUp({ card_token, amount_yen: 1 }), 422, "card_frozen");
  assertRefused(await till.sell({ card_token, points: 1 }), 422, "card_frozen");
  assert.equal((await till.refund({ payment_id: paid.body.id, amount_yen: 100 })).status, 201);
});

test("a store without code payment refuses the code, unspent, and takes the plastic", async () => {
  const noCodes = await openTill(api, { store_id: "outdoor-ueno" });
  const member = await shopper();
  const { code } = await member.showCode();
  assertRefused(await noCodes.lookUp({ code }), 422, "code_pay_not_accepted");
  assertRefused(await noCodes.pay({ code, amount_yen: 1 }), 422, "code_pay_not_accepted");
  assert.equal((await noCodes.pay({ ...member.plastic, amount_yen: 1 })).status, 201);
  assert.equal((await till.pay({ code, amount_yen: 1 })).status, 201);
});

test("the gateway pays by code in a merchant's name, and may do little else", async () => {
  const member = await shopper();
  const { card_token, plastic } = member;
  const { code } = await member.showCode();
  const merchant_name = "Café <b>";
  assertRefused(await gateway.pay({ code, amount_yen: 1 }), 400, "invalid_request");
  for (const refused of [
    gateway.pay({ ...plastic, amount_yen: 1, merchant_name }),
    gateway.lookUp({ code }),
    gateway.topUp({ card_token, amount_yen: 1 }),
    gateway.sell({ card_token }),
  ]) {
    assertRefused(await refused, 403, "not_allowed");
  }
  const paid = (await gateway.pay({ code, amount_yen: 300, merchant_name })).body;
  const back = (await gateway.refund({ payment_id: paid.id, amount_yen: 100 })).body;
  assert.deepEqual(
    [paid.store_name, back.store_name, back.channel, back.balance_after_yen],
    [merchant_name, merchant_name, "app", 800],
  );
  const disguised = await till.pay({ ...plastic, amount_yen: 1, merchant_name });
  assert.equal(disguised.body.store_name, "すみれマート 渋谷店");
});

test("only the store that took a payment refunds it, from any of its tills", async () => {
  const { plastic, card_token } = await shopper();
  const paid = (await till.pay({ ...plastic, amount_yen: 500 })).body;
  const toppedUp = (await till.topUp({ card_token, amount_yen: 500 })).body;
  const refund = (at, payment_id, amount_yen = 1) => at.refund({ payment_id, amount_yen });
  for (const stranger of [gateway, await openTill(api, { store_id: "drugstore-shibuya" })]) {
    assertRefused(await refund(stranger, paid.id), 404, "not_found");
  }
  for (const id of [toppedUp.id, "nonsense"])
    assertRefused(await refund(till, id), 404, "not_found");

  const neighbour = await openTill(api, { store_id: "supermarket-shibuya" });
  assert.equal((await refund(neighbour, paid.id.toLowerCase(), 300)).body.amount_yen, 300);
  const error = assertRefused(await refund(till, paid.id, 201), 422, "over_refund");
  assert.equal(error.refundable_yen, 200);
});

test("a top-up keeps to both limits, and a refund may pass the cap", async () => {
  const { plastic, card_token, balance } = await cardHolder(api, till, { balance_yen: 3000 });
  const topUp = (amount_yen) => till.topUp({ card_token, amount_yen });
  const paid = await till.pay({ ...plastic, amount_yen: 1000 });
  assertRefused(await topUp(49_001), 422, "over_limit");
  for (const yen of [49_000, 49_000]) assert.equal((await topUp(yen)).status, 201);
  assertRefused(await topUp(1), 422, "over_limit");
  await till.refund({ payment_id: paid.body.id, amount_yen: 1000 });
  assert.equal(await balance(), 101_000);
  assertRefused(await till.topUp({ card_token: "made-up", amount_yen: 1 }), 422, "card_unknown");
});

test("amounts are positive integers, never coerced, and a payer is named one way", async () => {
  const member = await shopper();
  for (const amount_yen of [0, -1, 1.5, "100", true, null, 10_000_001, undefined]) {
    assertRefused(await till.pay({ ...member.plastic, amount_yen }), 400, "invalid_request");
  }
  const { code } = await member.showCode();
  for (const payer of [{}, { code, ...member.plastic }, { code, request_id: "a\0" }]) {
    assertRefused(await till.pay({ ...payer, amount_yen: 1 }), 400, "invalid_request");
  }
  assertRefused(await till.lookUp({}), 400, "invalid_request");
  assert.equal(await member.balance(), 1000);
});

test("a key is kept hashed, and a revoked or foreign one opens nothing", async () => {
  const member = await shopper();
  const { id, key } = await api.make("terminals");
  const stored = await ctx.db.one("select t::text from terminals t where id = $1", [id]);
  assert.ok(!stored.t.includes(key));
  assertRefused(await api.as(key).get("/v1/me"), 401, "unauthorized");
  await revokeTerminal(ctx, id);
  for (const bad of [key, member.token, ""].map((each) => tillWith(api, each))) {
    const calls = [bad.pay({ ...member.plastic, amount_yen: 1 }), bad.pay({ amount_yen: 1 })];
    calls.push(bad.pay(), bad.lookUp(), bad.topUp(), bad.refund(), bad.sell());
    for (const reply of await Promise.all([...calls, bad.ask("a"), bad.cancel("a")])) {
      assertRefused(reply, 401, "unauthorized");
    }
  }
  assertRefused(await api.post("/demo/terminals", { store_id: "none" }), 400, "invalid_request");
});

test("a payment, its replay and a new code are one round trip each", async (t) => {
  const member = await shopper();
  await member.api.get("/v1/me");
  // The purge jobs name the same tables.
  await app.scheduler.stop();
  const trips = [];
  for (const method of ["one", "rows", "run", "transaction"]) {
    const real = ctx.db[method];
    t.mock.method(ctx.db, method, (sql, values) => {
      if (/pay_code|payment|terminals|sessions/.test(sql)) trips.push(sql);
      return real(sql, values);
    });
  }
  const { code } = await member.showCode();
  for (let n = 0; n < 2; n++) await till.pay({ request_id: "counted", code, amount_yen: 1 });
  assert.equal(trips.length, 3);
});
