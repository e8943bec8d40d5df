import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { DAY, HOUR } from "../../platform/clock.js";
import { assertRefused } from "../../testing/client.js";
import { onlyOnPostgres } from "../../testing/databases.js";
import { startServer } from "../../testing/servers.js";
import { linkedCardOf } from "../cards/index.js";
import {
  couponsReadySql,
  readyCoupons,
  restoreCoupons,
  updateCoupon,
  useCoupons,
  withdrawCoupon,
} from "./index.js";

const { api, ctx, close } = await startServer();
after(close);

async function cardHolder() {
  const member = await api.member({ card: {} });
  const cardId = await linkedCardOf(ctx, member.user.id);
  return {
    ...member,
    activate: ({ id }) => member.api.post(`/v1/coupons/${id}/activate`),
    async find(tab, { id }) {
      const { items } = (await member.api.get(`/v1/coupons?tab=${tab}`)).body;
      return items.find((coupon) => coupon.id === id);
    },
    readyAt: async (brandId) => (await readyCoupons(ctx, { cardId, brandId })).map(({ id }) => id),
    use: (coupons, saleId, brandId = "supermarket") =>
      useCoupons(ctx, { cardId, brandId, saleId, couponIds: coupons.map(({ id }) => id) }),
  };
}

const NOT_VALID = { code: "coupon_not_valid" };

test("coupons need a card", async () => {
  const member = await api.member();
  const { id } = await api.make("coupons");
  assertRefused(await member.api.get("/v1/coupons"), 403, "card_required");
  assertRefused(await member.api.post(`/v1/coupons/${id}/activate`), 403, "card_required");
});

test("a coupon is activated once, only within its dates, and then expires", async () => {
  const [member, late] = [await cardHolder(), await cardHolder()];
  const coupon = await api.make("coupons", {
    valid_from: ctx.clock.after(HOUR),
    valid_to: ctx.clock.after(2 * HOUR),
  });
  assertRefused(await member.activate(coupon), 422, "coupon_not_valid");
  assert.equal(
    (await member.find("active", coupon)) ?? (await member.find("past", coupon)),
    undefined,
  );

  await api.advance(3600);
  const { activated_at } = (await member.activate(coupon)).body;
  assert.equal((await member.find("", coupon)).activated_at, activated_at);
  assert.equal((await late.find("active", coupon)).activated_at, null);

  await api.advance(3601);
  assert.deepEqual((await member.activate(coupon)).body, { activated_at });
  assertRefused(await late.activate(coupon), 422, "coupon_not_valid");
  assert.equal(await member.find("active", coupon), undefined);
  assert.equal((await late.find("past", coupon)).used_at, null);
  assert.deepEqual(await member.readyAt("supermarket"), []);
  await assert.rejects(member.use([coupon], "late"), NOT_VALID);
  assertRefused(await member.activate({ id: randomUUID() }), 404, "not_found");
});

test("a till uses activated coupons of its brand, all or none, and a cancel restores them", async () => {
  const member = await cardHolder();
  const anywhere = await api.make("coupons", { valid_to: ctx.clock.after(DAY) });
  const forPets = await api.make("coupons", { brand_ids: ["pet"] });
  const untouched = await api.make("coupons");
  for (const coupon of [anywhere, forPets]) await member.activate(coupon);
  const count = `select ${couponsReadySql("$1", "$2")} as ready`;
  assert.deepEqual(await ctx.db.one(count, [member.user.id, ctx.clock.now()]), { ready: 2 });
  assert.deepEqual(await member.readyAt("supermarket"), [anywhere.id]);

  for (const other of [forPets, untouched, { id: "no such coupon" }]) {
    await assert.rejects(member.use([anywhere, other], 1), NOT_VALID);
  }
  await member.use([anywhere, forPets], 2, "pet");
  assert.deepEqual(await member.readyAt("pet"), []);
  assert.ok((await member.find("past", forPets)).used_at);
  assert.equal(await member.find("active", forPets), undefined);
  await assert.rejects(member.use([anywhere], 3), NOT_VALID);

  await restoreCoupons(ctx, 2);
  assert.deepEqual(await member.readyAt("pet"), [anywhere.id, forPets.id]);
});

test("a withdrawn coupon stops working, and an edit reaches members", async () => {
  const member = await cardHolder();
  const coupon = await api.make("coupons", { promotion_code: "P-1" });
  await member.activate(coupon);
  const edited = await updateCoupon(ctx, coupon.id, { title: " 牛乳 ", brand_ids: ["pet"] });
  assert.equal(edited.promotion_code, "P-1");
  const { title, brand_names } = await member.find("active", coupon);
  assert.deepEqual([title, brand_names.length], ["牛乳", 1]);
  await assert.rejects(updateCoupon(ctx, coupon.id, { point_cost: 100 }), {
    code: "invalid_request",
  });

  await withdrawCoupon(ctx, coupon.id);
  assert.equal(await member.find("active", coupon), undefined);
  assert.deepEqual(await member.readyAt("pet"), []);
  assertRefused(await (await cardHolder()).activate(coupon), 422, "coupon_not_valid");
});

test("a push goes once, when the coupon starts, to those whose toggle is on", async () => {
  const [keen, muted] = [await cardHolder(), await cardHolder()];
  await muted.api.patch("/v1/me", { notify_coupons: false });
  const later = { push: true, valid_from: ctx.clock.after(HOUR) };
  const coupon = await api.make("coupons", { ...later, title: "卵の日" });
  await withdrawCoupon(ctx, (await api.make("coupons", later)).id);
  await api.make("coupons");
  async function pushesAfter(seconds, { user }) {
    await api.advance(seconds);
    const { items } = (await api.get(`/demo/pushes?user_id=${user.id}`)).body;
    return items.filter(({ kind }) => kind === "coupon").map(({ title, data }) => [title, data]);
  }
  assert.deepEqual(await pushesAfter(60, keen), []);
  const sent = [["卵の日", { coupon_id: coupon.id }]];
  assert.deepEqual(await pushesAfter(3600, keen), sent);
  await updateCoupon(ctx, coupon.id, { conditions: "お一人様1点限り" });
  assert.deepEqual([await pushesAfter(60, keen), await pushesAfter(0, muted)], [sent, []]);
});

test("a coupon that makes no sense is refused by field", async () => {
  for (const [field, input] of Object.entries({
    title: { title: "  " },
    valid_from: { valid_from: "0001-01-01T00:00:00Z" },
    valid_to: { valid_from: ctx.clock.after(DAY), valid_to: ctx.clock.now() },
    brand_ids: { brand_ids: ["bakery"] },
    point_cost: { point_cost: 0 },
  })) {
    const reply = await api.post("/demo/coupons", input);
    assert.equal(assertRefused(reply, 400, "invalid_request").field, field);
  }
});

test("parallel activations agree, and parallel sales use it once", onlyOnPostgres, async () => {
  const member = await cardHolder();
  const coupon = await api.make("coupons");
  const tries = Array.from({ length: 12 }, (_, n) => `sale ${n}`);
  const replies = await Promise.all(tries.map(() => member.activate(coupon)));
  const { activated_at } = await member.find("active", coupon);
  for (const { body } of replies) assert.deepEqual(body, { activated_at });
  const sales = await Promise.allSettled(tries.map((saleId) => member.use([coupon], saleId)));
  assert.equal(sales.filter(({ reason }) => reason?.code === "coupon_not_valid").length, 11);
});

test("both lists page without gaps", async () => {
  const member = await cardHolder();
  const valid_to = ctx.clock.after(HOUR);
  const ids = [];
  for (let n = 0; n < 105; n++) ids.push((await api.make("coupons", { valid_to })).id);
  for (const tab of ["active", "past"]) {
    const first = (await member.api.get(`/v1/coupons?tab=${tab}`)).body;
    const second = (await member.api.get(`/v1/coupons?tab=${tab}&cursor=${first.next_cursor}`))
      .body;
    const listed = [...first.items, ...second.items].map(({ id }) => id);
    assert.deepEqual(listed.filter((id) => ids.includes(id)).sort(), ids.toSorted());
    await api.advance(3601);
  }
});
