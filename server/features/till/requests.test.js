import assert from "node:assert/strict";
import { after, test } from "node:test";
import { assertRefused } from "../../testing/client.js";
import { startServer } from "../../testing/servers.js";
import { assertLedgerSound, cardHolder, openTill, tillWith } from "../../testing/tills.js";

const { api, ctx, close } = await startServer();
after(() => assertLedgerSound(ctx).finally(close));
const till = await openTill(api);
const shopper = () => cardHolder(api, till, { balance_yen: 1000 });
const plain = ({ status, body }) => ({ status, body });
const CANCELLED = { status: 200, body: { status: "cancelled" } };

test("a repeat gets the first reply, even after the code has expired", async () => {
  const member = await shopper();
  const fields = { request_id: "again", code: (await member.showCode()).code, amount_yen: 100 };
  const first = plain(await till.pay(fields));
  await api.advance(3600);
  const reordered = Object.fromEntries(Object.entries(fields).reverse());
  assert.deepEqual(plain(await till.pay(reordered)), first);
  assert.deepEqual((await till.ask("again")).body, { status: "completed", reply: first.body });
  assert.equal(await member.balance(), 900);
});

test("a decline is replayed word for word, and recorded once, though money has come", async () => {
  const member = await shopper();
  const fields = { request_id: "short", ...member.plastic, amount_yen: 1500 };
  const first = plain(await till.pay(fields));
  assert.equal(first.body.error.balance_yen, 1000);
  await till.topUp({ card_token: member.card_token, amount_yen: 1000 });
  const inJapanese = tillWith(api.with({ "accept-language": "ja" }), till.key);
  assert.deepEqual(plain(await inJapanese.pay(fields)), first);
  assert.deepEqual((await till.ask("short")).body, { status: "declined", reply: first.body });
  const history = (await member.api.get("/v1/card/transactions")).body.items;
  assert.deepEqual(
    history.map((row) => row.status),
    ["completed", "declined"],
  );

  assert.deepEqual(plain(await till.cancel("short")), CANCELLED);
  assertRefused(await till.pay(fields), 409, "request_cancelled");
  assert.equal(await member.balance(), 2000);
});

test("an id belongs to one request of one terminal", async () => {
  const { plastic, card_token } = await shopper();
  const fields = { request_id: "mine", ...plastic, amount_yen: 100 };
  await till.pay(fields);
  assertRefused(await till.pay({ ...fields, amount_yen: 101 }), 409, "request_conflict");
  assertRefused(await till.topUp({ ...fields, card_token }), 409, "request_conflict");
  const other = await openTill(api);
  assertRefused(await other.ask("mine"), 404, "not_found");
  assert.equal((await other.pay(fields)).body.balance_after_yen, 800);
});

test("any 64 characters can be an id, and be asked about", async () => {
  const { plastic } = await shopper();
  for (const request_id of ["a/b?c#d %e", "レジ１".repeat(21), "🧾".repeat(64)]) {
    assert.equal((await till.pay({ request_id, ...plastic, amount_yen: 1 })).status, 201);
    assert.equal((await till.ask(request_id)).body.status, "completed");
  }
});

test("a cancel that arrives first stops the payment and leaves the code", async () => {
  const { code } = await (await shopper()).showCode();
  assert.deepEqual(plain(await till.cancel("late")), CANCELLED);
  assertRefused(
    await till.pay({ request_id: "late", code, amount_yen: 1 }),
    409,
    "request_cancelled",
  );
  assert.deepEqual((await till.ask("late")).body, { status: "cancelled", reply: null });
  assert.equal((await till.pay({ code, amount_yen: 1 })).status, 201);
});

test("cancelling a payment gives back what is not yet refunded, once", async () => {
  const member = await shopper();
  const paid = (await till.pay({ request_id: "undo", ...member.plastic, amount_yen: 600 })).body;
  await till.refund({ request_id: "part", payment_id: paid.id, amount_yen: 250 });
  for (let n = 0; n < 2; n++) assert.deepEqual(plain(await till.cancel("undo")), CANCELLED);
  assertRefused(await till.cancel("part"), 409, "not_cancellable");
  assertRefused(await till.refund({ payment_id: paid.id, amount_yen: 1 }), 422, "over_refund");
  assert.deepEqual((await till.ask("undo")).body, { status: "cancelled", reply: paid });
  const history = (await member.api.get("/v1/card/transactions")).body.items;
  assert.deepEqual(
    history.map((row) => [row.kind, row.amount_yen, row.balance_after_yen]),
    [
      ["refund", 350, 1000],
      ["refund", 250, 650],
      ["payment", -600, 400],
    ],
  );
});

test("a top-up is cancelled only while its money is there", async () => {
  const member = await shopper();
  await till.topUp({ request_id: "cash", card_token: member.card_token, amount_yen: 5000 });
  await till.pay({ request_id: "spent", ...member.plastic, amount_yen: 1001 });
  assertRefused(await till.cancel("cash"), 422, "insufficient_balance");
  assert.equal((await till.ask("cash")).body.status, "completed");
  await till.cancel("spent");
  assert.deepEqual(plain(await till.cancel("cash")), CANCELLED);
  const [last] = (await member.api.get("/v1/card/transactions")).body.items;
  assert.deepEqual([last.kind, last.amount_yen, last.balance_after_yen], ["refund", -5000, 1000]);
});
