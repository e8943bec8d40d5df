import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { assertRefused } from "../../testing/client.js";
import { onlyOnPostgres } from "../../testing/databases.js";
import { startServer } from "../../testing/servers.js";
import { deleteUser } from "../accounts/index.js";
import { linkedCardOf } from "../cards/index.js";
import { updateCoupon, withdrawCoupon } from "../coupons/index.js";
import { findCard, replaceCard } from "../ledger/index.js";
import { award } from "../points/index.js";
import { linkCard, unlinkCard } from "../registration/index.js";

const { api, ctx, close } = await startServer();
after(close);

const silver = (card = {}) =>
  api.member({
    card,
    point_events: [
      { source: "survey", amount: 350 },
      { source: "exchange", amount: -100 },
    ],
  });
const ask = (member, fields) =>
  member.api.post("/v1/points/exchanges", { request_id: randomUUID(), ...fields });
const exchange = (member, app_points, more) =>
  ask(member, { app_points, exchange_rate: 0.5, ...more });
const holdings = async (member) => [
  (await member.api.get("/v1/points")).body.balance,
  (await member.api.get("/v1/card/snapshot")).body.points,
];
const newCardId = async () => (await findCard(ctx, (await api.make("cards")).card_number)).id;

test("201 points at 0.5 give 100, once however often it is asked", async () => {
  const member = await silver();
  assert.deepEqual((await member.api.get("/v1/points/quote?app_points=201")).body, {
    app_points: 201,
    exchange_rate: 0.5,
    loyalty_points: 100,
  });
  for (let n = 0; n < 2; n++) {
    const { status, body } = await exchange(member, 201, { request_id: "one" });
    assert.deepEqual([status, body], [201, { loyalty_points: 100, balance: 49 }]);
  }
  assertRefused(await exchange(member, 200, { request_id: "one" }), 409, "request_conflict");
  assert.deepEqual(await holdings(member), [49, 100]);
  assert.equal((await member.api.get("/v1/points")).body.rank, "silver");
  assert.equal((await exchange(await silver(), 100, { request_id: "one" })).body.balance, 150);
});

test("a refusal changes nothing, and a changed rate is exact", async (t) => {
  const member = await silver();
  assertRefused(await exchange(await silver(null), 100), 403, "card_required");
  assertRefused(await exchange(member, 99), 422, "below_minimum");
  assertRefused(await exchange(member, 251), 422, "insufficient_points");
  const reward_id = randomUUID();
  for (const fields of [
    {},
    { app_points: 100 },
    { app_points: 100, exchange_rate: 1, reward_id },
  ]) {
    assertRefused(await ask(member, fields), 400, "invalid_request");
  }
  assertRefused(await exchange(member, 100.5), 400, "invalid_request");

  t.after(() => api.put("/demo/rank-rules/silver", { exchange_rate: 0.5 }));
  await api.put("/demo/rank-rules/silver", { exchange_rate: 0.57 });
  const refusal = assertRefused(await exchange(member, 100), 422, "rate_changed");
  assert.deepEqual(await holdings(member), [250, 0]);
  await exchange(member, 100, { exchange_rate: refusal.exchange_rate });
  assert.deepEqual(await holdings(member), [150, 57]);
});

test("a frozen or replaced card takes nothing", async () => {
  const [frozen, replaced] = [await silver(), await silver()];
  await api.put(`/demo/cards/${frozen.card.card_number}`, { frozen: true });
  await replaceCard(ctx, await linkedCardOf(ctx, replaced.user.id), await newCardId());
  const reward = await api.make("coupons", { point_cost: 100 });
  for (const member of [frozen, replaced]) {
    assertRefused(await exchange(member, 100), 422, "card_frozen");
    assertRefused(await ask(member, { reward_id: reward.id }), 422, "card_frozen");
    assert.deepEqual(await holdings(member), [250, 0]);
  }
});

test("a reward is bought once, and only its buyer sees and keeps it", async () => {
  const [buyer, other] = [await silver(), await silver()];
  const { id } = await api.make("coupons", { point_cost: 120 });
  const listed = async (member, path) =>
    (await member.api.get(path)).body.items.find((coupon) => coupon.id === id);
  const activate = (member) => member.api.post(`/v1/coupons/${id}/activate`);
  for (let n = 0; n < 2; n++) {
    const { body } = await ask(buyer, { request_id: "one", reward_id: id });
    assert.deepEqual(body, { loyalty_points: 0, balance: 130 });
  }
  assertRefused(await ask(buyer, { reward_id: id }), 422, "reward_owned");
  assert.equal((await listed(buyer, "/v1/points/rewards")).owned, true);
  assert.equal((await listed(other, "/v1/points/rewards")).owned, false);

  await updateCoupon(ctx, id, { point_cost: 251 });
  assertRefused(await ask(other, { reward_id: id, point_cost: 120 }), 422, "price_changed");
  assertRefused(await ask(other, { reward_id: id }), 422, "insufficient_points");
  assert.equal(await listed(other, "/v1/coupons"), undefined);
  assertRefused(await activate(other), 422, "coupon_not_valid");

  await withdrawCoupon(ctx, id);
  assert.equal(await listed(other, "/v1/points/rewards"), undefined);
  assert.equal((await listed(buyer, "/v1/coupons")).activated_at, null);
  assert.equal((await activate(buyer)).status, 200);
  for (const reward_id of [id, (await api.make("coupons")).id]) {
    assertRefused(await ask(other, { reward_id }), 422, "coupon_not_valid");
  }
  assertRefused(await ask(other, { reward_id: randomUUID() }), 404, "not_found");
});

test("a card takes no exchange from another account for 90 days", async () => {
  const [first, second] = [await silver(), await silver(null)];
  for (let n = 0; n < 2; n++) assert.equal((await exchange(first, 100)).status, 201);
  const cardId = await unlinkCard(ctx, first.user.id);
  await linkCard(ctx, second.user.id, cardId);
  assertRefused(await exchange(second, 100), 422, "exchange_too_soon");

  await deleteUser(ctx, first.user.id);
  const successorId = await newCardId();
  await replaceCard(ctx, cardId, successorId);
  await unlinkCard(ctx, second.user.id);
  await linkCard(ctx, second.user.id, successorId);
  await api.advance(90 * 86_400 - 3600);
  assertRefused(await exchange(second, 100), 422, "exchange_too_soon");
  await api.advance(3600);
  await exchange(second, 100, { exchange_rate: 0.3 });
  assert.deepEqual(await holdings(second), [150, 130]);
});

test("repeats in flight together get one exchange and one reply", onlyOnPostgres, async () => {
  const member = await silver();
  const replies = await Promise.all(
    Array.from({ length: 15 }, () => exchange(member, 100, { request_id: "one" })),
  );
  for (const { body } of replies) assert.deepEqual(body, { loyalty_points: 50, balance: 150 });
  assert.deepEqual(await holdings(member), [150, 50]);
});

test("parallel exchanges, rewards and awards never overdraw", onlyOnPostgres, async () => {
  const member = await silver();
  const reward = await api.make("coupons", { point_cost: 100 });
  const replies = await Promise.all(
    Array.from({ length: 18 }, async (_, n) => {
      const gift = { userId: member.user.id, source: "news_read", ref: n, amount: 1 };
      const spending = n % 2 ? exchange(member, 100) : ask(member, { reward_id: reward.id });
      await award(ctx, gift);
      return spending;
    }),
  );
  const done = replies.filter(({ status }) => status !== 422);
  assert.deepEqual(
    done.map(({ status }) => status),
    [201, 201],
  );
  assert.deepEqual(await holdings(member), [
    68,
    done[0].body.loyalty_points + done[1].body.loyalty_points,
  ]);
});

test("an exchange that races a replacement loses nothing", onlyOnPostgres, async () => {
  for (let round = 0; round < 12; round++) {
    const member = await silver();
    const next = await api.make("cards");
    const ids = [
      await linkedCardOf(ctx, member.user.id),
      (await findCard(ctx, next.card_number)).id,
    ];
    const [{ status }] = await Promise.all([
      exchange(member, 100),
      ctx.db.run("select pg_sleep($1)", [round / 1000]).then(() => replaceCard(ctx, ...ids)),
    ]);
    assert.deepEqual(
      [status, ...(await holdings(member)), (await findCard(ctx, next.card_number)).points],
      status === 201 ? [201, 150, 0, 50] : [422, 250, 0, 0],
    );
  }
});
