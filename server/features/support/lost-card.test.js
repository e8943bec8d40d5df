import assert from "node:assert/strict";
import { after, test } from "node:test";
import { assertRefused } from "../../testing/client.js";
import { signInAs } from "../../testing/office.js";
import { startServer } from "../../testing/servers.js";
import { assertLedgerSound, openTill } from "../../testing/tills.js";
import { verifyLedger } from "../ledger/index.js";

const server = await startServer();
after(() => server.close());
const { api, ctx } = server;
const desk = await signInAs(server, "admin");
const till = await openTill(api, { store_id: "supermarket-shibuya" });

async function replace(lost, { card_number }) {
  const { location } = await desk.submit("/office/support", { email: lost.card_number });
  const confirmation = await desk.submit(`${location}/replace`, { card_number });
  await desk.save(confirmation.location, { reason: "Lost" });
}

const exchange = (member) =>
  member.api.post("/v1/points/exchanges", { request_id: "1", app_points: 100, exchange_rate: 0.4 });

test("what was done with a card follows it through two replacements and a new owner", async () => {
  const point_events = [{ source: "survey", amount: 100 }];
  const referrer = await api.member();
  const [first, second, third] = [
    await api.make("cards", { balance_yen: 1000 }),
    await api.make("cards"),
    await api.make("cards"),
  ];
  async function join(card) {
    const member = await api.member({ point_events });
    await member.api.post("/v1/referral", { code: referrer.user.referral_code });
    assert.equal((await member.api.post("/v1/card", card)).status, 201);
    return member;
  }
  const lookUp = async ({ card_number }) => (await till.lookUp({ card_number })).body;

  const owner = await join(first);
  const coupon = await api.make("coupons");
  await owner.api.post(`/v1/coupons/${coupon.id}/activate`);
  await exchange(owner);
  const { card_token } = await lookUp(first);
  const { card_number, stripe_code } = first;
  await till.topUp({ request_id: "top-up", card_token, amount_yen: 3000 });
  const payment = await till.pay({ request_id: "pay", card_number, stripe_code, amount_yen: 700 });
  await till.sell({ request_id: "sale", card_token, coupon_ids: [coupon.id], points: 7 });

  await replace(first, second);
  assertRefused(await till.topUp({ card_token, amount_yen: 1 }), 422, "card_frozen");
  await till.cancel("sale");
  const { balance_yen, points, coupons } = await lookUp(second);
  assert.deepEqual([balance_yen, points, coupons.map(({ id }) => id)], [3300, 40, [coupon.id]]);

  await replace(second, third);
  await owner.api.delete("/v1/me");
  const refund = await till.refund({ payment_id: payment.body.id, amount_yen: 200 });
  assert.equal(refund.body.balance_after_yen, 3500);
  await till.cancel("pay");
  await till.cancel("top-up");

  const heir = await join(third);
  assertRefused(await exchange(heir), 422, "exchange_too_soon");
  assert.equal((await referrer.api.get("/v1/points")).body.balance, 50);
  const left = await lookUp(third);
  assert.deepEqual([left.balance_yen, left.points, left.coupons], [1000, 40, []]);

  await assertLedgerSound(ctx);
  const outstanding = (await verifyLedger(ctx)).balance_yen.toLocaleString("en");
  const report = await desk.get("/office/settlement");
  assert.match(report.text, new RegExp(`Closing balance outstanding ¥${outstanding} `));
});
