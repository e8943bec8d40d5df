import assert from "node:assert/strict";
import { after, test } from "node:test";
import { assertRefused } from "../../testing/client.js";
import { onlyOnPostgres } from "../../testing/databases.js";
import { startServer } from "../../testing/servers.js";
import { deleteUser } from "../accounts/index.js";
import {
  award,
  awardAmounts,
  pointsSql,
  settleAllRanks,
  updateAwardAmounts,
  updateRankRules,
  withPointsLocked,
} from "./index.js";

const { api, ctx, app, close } = await startServer();
after(close);
// Or the nightly job would run by itself when these tests happen to pass 03:00.
await app.scheduler.stop();

const DAY_SECONDS = 86_400;

const memberWith = (amount, days_ago = 1) =>
  api.member({ point_events: [{ source: "survey", amount, days_ago }] });
const give = ({ user }, ref, amount) =>
  award(ctx, { userId: user.id, source: "survey", ref, amount });
const pointsOf = async (member) => (await member.api.get("/v1/points")).body;
async function bonusesOf(member) {
  const { items } = (await member.api.get("/v1/points/events")).body;
  const bonuses = items.filter(({ source }) => source === "rank_bonus");
  return bonuses.map(({ source_ref, amount }) => `${source_ref} ${amount}`);
}

test("a new member is regular, with nothing earned", async () => {
  const member = await api.member();
  const points = await pointsOf(member);
  assert.deepEqual(points, {
    balance: 0,
    rank: "regular",
    points_3m: 0,
    next_rank: "bronze",
    points_to_next: 100,
    exchange_rate: 0.3,
  });
  const inHome = await ctx.db.one(`select ${pointsSql("$1", "$2")} as points`, [
    member.user.id,
    ctx.clock.now(),
  ]);
  assert.deepEqual(inHome.points, points);
  assertRefused(await api.get("/v1/points"), 401, "unauthorized");
});

test("an award is given once, and a rise pays its bonus", async () => {
  const member = await memberWith(95);
  assert.deepEqual([await give(member, "a", 10), await give(member, "a", 10)], [10, 0]);
  assert.equal(await give(member, "worth nothing", 0), 0);
  const { items } = (await member.api.get("/v1/points/events")).body;
  assert.deepEqual(
    items.map(({ source, amount }) => `${source} ${amount}`),
    ["rank_bonus 10", "survey 10", "survey 95"],
  );
  const { rank, balance, points_to_next } = await pointsOf(member);
  assert.deepEqual([rank, balance, points_to_next], ["bronze", 115, 185]);
});

test("each rank crossed is paid, also one that only a bonus reaches", async () => {
  const member = await api.member();
  await give(member, "a", 900);
  assert.deepEqual(await bonusesOf(member), ["platinum 100", "gold 60", "silver 30", "bronze 10"]);
  const { rank, next_rank, points_to_next } = await pointsOf(member);
  assert.deepEqual([rank, next_rank, points_to_next], ["platinum", null, null]);
});

test("past history sets the rank without a bonus, and exchanges do not lower it", async () => {
  const member = await api.member({
    point_events: [
      { source: "exchange", amount: -100 },
      { source: "survey", amount: 350, days_ago: 89 },
      { source: "referral", amount: 500, days_ago: 91 },
    ],
  });
  await give(member, "a", 1);
  await settleAllRanks(ctx);
  const { rank, balance, points_3m } = await pointsOf(member);
  assert.deepEqual([rank, balance, points_3m], ["silver", 751, 351]);
  assert.deepEqual(await bonusesOf(member), []);

  for (const event of [
    { source: "exchange", amount: 5 },
    { source: "survey", amount: 0 },
    { source: "exchange", amount: -5 },
  ]) {
    const reply = await api.post("/demo/members", { point_events: [event] });
    assert.equal(assertRefused(reply, 400, "invalid_request").field, "point_events");
  }
});

test("a rank falls as its points age out, and is paid again only after 90 days", async () => {
  const member = await memberWith(95, 89.99);
  await give(member, "a", 10);
  ctx.clock.advance(3_600_000);
  const { rank, points_3m, points_to_next, exchange_rate } = await pointsOf(member);
  assert.deepEqual([rank, points_3m, points_to_next, exchange_rate], ["regular", 20, 80, 0.3]);

  await give(member, "b", 100);
  assert.deepEqual(await bonusesOf(member), ["bronze 10"]);
  await api.advance(91 * DAY_SECONDS);
  await give(member, "c", 100);
  assert.deepEqual(await bonusesOf(member), ["bronze 10", "bronze 10"]);
});

test("the nightly run pays, once, the rise that a lowered threshold causes", async (t) => {
  const member = await memberWith(60);
  t.after(() => updateRankRules(ctx, { bronze: { min_points_3m: 100 } }));
  const { body } = await api.put("/demo/rank-rules/bronze", { min_points_3m: 50 });
  assert.deepEqual(body, {
    rank: "bronze",
    min_points_3m: 50,
    exchange_rate: 0.4,
    rankup_bonus: 10,
  });
  for (let night = 0; night < 2; night++) {
    await api.advance(DAY_SECONDS);
    assert.deepEqual(await bonusesOf(member), ["bronze 10"]);
  }
});

test("rules that would not make a ladder are refused", async () => {
  for (const [rank, field, value] of [
    ["regular", "min_points_3m", 1],
    ["silver", "min_points_3m", 100],
    ["silver", "min_points_3m", 600],
    ["gold", "exchange_rate", 0.12345],
    ["gold", "exchange_rate", 0],
    ["gold", "rankup_bonus", -1],
  ]) {
    const reply = await api.put(`/demo/rank-rules/${rank}`, { [field]: value });
    assert.equal(assertRefused(reply, 400, "invalid_request").field, field);
  }
  assertRefused(await api.put("/demo/rank-rules/diamond", {}), 404, "not_found");
});

test("award amounts can be changed one at a time", async () => {
  assert.deepEqual(await awardAmounts(ctx), { my_store: 1, referral: 50 });
  await updateAwardAmounts(ctx, { referral: 80 });
  assert.deepEqual(await awardAmounts(ctx), { my_store: 1, referral: 80 });
});

test("events page without gaps, also within one instant", async () => {
  const amounts = Array.from({ length: 130 }, (_, n) => n + 1);
  const member = await api.member({
    point_events: amounts.map((amount) => ({ source: "news_read", amount })),
  });
  const first = (await member.api.get("/v1/points/events")).body;
  const second = (await member.api.get(`/v1/points/events?cursor=${first.next_cursor}`)).body;
  assert.equal(second.next_cursor, null);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ amount }) => amount),
    amounts.toReversed(),
  );
});

test("parallel awards and nightly runs pay everything once", onlyOnPostgres, async () => {
  const member = await api.member();
  const [given] = await Promise.all([
    Promise.all(Array.from({ length: 60 }, (_, n) => give(member, `ref ${n % 20}`, 20))),
    settleAllRanks(ctx),
    settleAllRanks(ctx),
  ]);
  assert.equal(given.filter(Boolean).length, 20);
  assert.deepEqual(await bonusesOf(member), ["silver 30", "bronze 10"]);
  assert.equal((await pointsOf(member)).balance, 440);
});

test("the nightly run passes by an account that is busy", onlyOnPostgres, async () => {
  await settleAllRanks(ctx);
  const [busy] = [await memberWith(100, 89.99), await memberWith(100, 89.99)];
  ctx.clock.advance(3_600_000);
  assert.equal(await withPointsLocked(ctx, busy.user.id, () => settleAllRanks(ctx)), 1);
  assert.equal(await settleAllRanks(ctx), 1);
});

test("awards that race the account's deletion leave nothing", onlyOnPostgres, async () => {
  for (let round = 0; round < 10; round++) {
    const member = await api.member();
    const { id } = member.user;
    await Promise.all([give(member, "a", 100), deleteUser(ctx, id), give(member, "b", 300)]);
    assert.deepEqual(await ctx.db.rows("select from point_events where user_id = $1", [id]), []);
  }
});
