import assert from "node:assert/strict";
import { after, test } from "node:test";
import { assertRefused } from "../../testing/client.js";
import { startServer } from "../../testing/servers.js";
import { assertLedgerSound, cardHolder, openTill } from "../../testing/tills.js";

const { api, ctx, close } = await startServer();
after(() => assertLedgerSound(ctx).finally(close));
const till = await openTill(api, { store_id: "supermarket-shibuya" });

async function shopperWith(...brands) {
  const member = await cardHolder(api, till, { points: 100 });
  const ids = [];
  for (const brand of brands) {
    const fields = { brand_ids: [brand], promotion_code: "P-1", discount_text: "10% off" };
    ids.push((await api.make("coupons", fields)).id);
    await member.api.post(`/v1/coupons/${ids.at(-1)}/activate`);
  }
  const lookUp = async () => (await till.lookUp({ code: (await member.showCode()).code })).body;
  return { card_token: member.card_token, ids, lookUp };
}

test("a lookup gives this brand's coupons, a sale uses them, and its cancel restores all", async () => {
  const { card_token, ids, lookUp } = await shopperWith("supermarket", "drugstore");
  const before = await lookUp();
  assert.deepEqual(before.coupons, [
    { id: ids[0], promotion_code: "P-1", discount_text: "10% off" },
  ]);

  const sale = { card_token, coupon_ids: [ids[0]], points: 12 };
  const sold = await till.sell({ request_id: "sale", ...sale });
  assert.deepEqual([sold.status, sold.body], [201, { points: 112 }]);
  assert.deepEqual((await lookUp()).coupons, []);
  assertRefused(await till.sell(sale), 422, "coupon_not_valid");

  await till.cancel("sale");
  assert.deepEqual(await lookUp(), before);
});

test("one bad coupon refuses the whole sale, and the refusal is replayed", async () => {
  const { card_token, ids, lookUp } = await shopperWith("supermarket", "drugstore");
  const before = await lookUp();
  for (const bad of [ids[1], "made-up"]) {
    const sale = { request_id: bad, card_token, coupon_ids: [ids[0], bad], points: 12 };
    for (let n = 0; n < 2; n++) assertRefused(await till.sell(sale), 422, "coupon_not_valid");
    assert.equal((await till.ask(bad)).body.status, "declined");
  }
  assert.deepEqual(await lookUp(), before);
});

test("a coupon at many tills at once is used by one, even in a sale of no points", async () => {
  const { card_token, ids, lookUp } = await shopperWith("supermarket");
  const sell = (n) => till.sell({ request_id: `rush ${n}`, card_token, coupon_ids: ids });
  const statuses = (await Promise.all([0, 1, 2, 3, 4].map(sell))).map(({ status }) => status);
  assert.deepEqual(statuses.toSorted(), [201, 422, 422, 422, 422]);
  await till.cancel(`rush ${statuses.indexOf(422)}`);
  assert.equal((await lookUp()).coupons.length, 0);
  await till.cancel(`rush ${statuses.indexOf(201)}`);
  assert.equal((await lookUp()).coupons.length, 1);
});
