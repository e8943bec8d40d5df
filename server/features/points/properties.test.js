import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import fc from "fast-check";
import { DAY } from "../../platform/clock.js";
import { startServer } from "../../testing/servers.js";
import { exchange } from "../exchanges/exchanges.js";
import { ensureUser } from "../accounts/index.js";
import { findCard } from "../ledger/index.js";
import { atRate, award, RANKS, readPoints, settleAllRanks, updateRankRules } from "./index.js";
import { isExactRate } from "./rates.js";

const { api, ctx: serverCtx, app, close } = await startServer();
after(close);
// Or the nightly job would run by itself when these tests happen to pass 03:00.
await app.scheduler.stop();

// A clock that stands still between steps, so that they can land exactly on the 90th day.
let now = Date.now();
const ctx = {
  ...serverCtx,
  clock: { now: () => new Date(now), after: (ms) => new Date(now + ms) },
};

const ladders = fc
  .array(
    fc.record({
      gap: fc.integer({ min: 1, max: 300 }),
      bonus: fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 200 })),
      hundredths: fc.integer({ min: 1, max: 200 }),
    }),
    { minLength: 5, maxLength: 5 },
  )
  .map((steps) =>
    steps.map((step, index) => ({
      ...step,
      rank: RANKS[index],
      min: steps.slice(0, index).reduce((sum, { gap }) => sum + gap, 0),
    })),
  );

const steps = fc.oneof(
  { weight: 4, arbitrary: fc.record({ ref: fc.nat(15), amount: fc.nat(300) }) },
  { weight: 2, arbitrary: fc.record({ spend: fc.integer({ min: 80, max: 500 }) }) },
  {
    weight: 3,
    arbitrary: fc.record({
      wait: fc.constantFrom(1, 30 * DAY, 45 * DAY, 60 * DAY, 90 * DAY - 1, 90 * DAY),
      isNightRun: fc.boolean(),
    }),
  },
);

/** The rules as the spec words them, over a plain list of events. */
function createModel(ladder) {
  const events = [];
  const total = (list) => list.reduce((sum, { amount }) => sum + amount, 0);
  const recent = () => events.filter(({ at, amount }) => amount > 0 && now - at < 90 * DAY);
  const level = () => ladder.findLastIndex(({ min }) => min <= total(recent()));
  const model = {
    loyaltyPoints: 0,
    points: () => ({
      balance: total(events),
      rank: RANKS[level()],
      points_3m: total(recent()),
      next_rank: RANKS[level() + 1] ?? null,
      points_to_next: level() < 4 ? ladder[level() + 1].min - total(recent()) : null,
      exchange_rate: ladder[level()].hundredths / 100,
    }),
    award({ ref, amount }) {
      if (amount === 0 || events.some((event) => event.ref === ref)) return 0;
      let paidUpTo = level();
      events.push({ ref, amount, at: now });
      while (paidUpTo < level()) {
        const { rank, bonus } = ladder[++paidUpTo];
        const isPaid = recent().some((event) => event.ref === rank);
        if (!isPaid) events.push({ ref: rank, amount: bonus, at: now });
      }
      return amount;
    },
    spend(points) {
      if (points < 100) return "below_minimum";
      if (points > total(events)) return "insufficient_points";
      model.loyaltyPoints += Math.floor((points * ladder[level()].hundredths) / 100);
      events.push({ amount: -points, at: now });
      return total(events);
    },
  };
  return model;
}

async function play(ladder, history) {
  const rules = ladder.map(({ rank, min, bonus, hundredths }) => [
    rank,
    { min_points_3m: min, rankup_bonus: bonus, exchange_rate: hundredths / 100 },
  ]);
  await updateRankRules(ctx, Object.fromEntries(rules));
  const { id: userId } = await ensureUser(ctx, `${randomUUID()}@example.com`, "ja");
  const { card_number } = await api.make("cards");
  const { id: cardId } = await findCard(ctx, card_number);
  const model = createModel(ladder);

  for (const step of history) {
    if (step.wait) {
      now += step.wait;
      if (step.isNightRun) await settleAllRanks(ctx);
    } else if (step.spend) {
      const { exchange_rate } = model.points();
      const request = { request_id: randomUUID(), app_points: step.spend, exchange_rate };
      const outcome = await exchange(ctx, { userId, cardId }, request).catch((refusal) => refusal);
      assert.equal(outcome.code ?? outcome.balance, model.spend(step.spend));
    } else {
      assert.equal(await award(ctx, { userId, source: "survey", ...step }), model.award(step));
    }
    assert.deepEqual(await readPoints(ctx, userId), model.points());
  }
  assert.equal((await findCard(ctx, card_number)).points, model.loyaltyPoints);
}

test("any history under any rules gives the spec's balance, rank and bonuses", () =>
  fc.assert(fc.asyncProperty(ladders, fc.array(steps, { minLength: 8, maxLength: 25 }), play), {
    seed: 90,
    numRuns: 40,
  }));

test("every rate of four decimals converts as the database's exact decimals do", async () => {
  const pairs = fc.tuple(
    fc.oneof(fc.constantFrom(100, 10_000, 1e9), fc.integer({ min: 100, max: 1e9 })),
    fc.integer({ min: 100, max: 1_000_000 }).map((n) => (n / 10_000).toFixed(4)),
  );
  const samples = fc.sample(pairs, { seed: 57, numRuns: 3000 });
  const exact = await ctx.db.rows(
    `select points, rate::float8 as rate, floor(points * rate)::bigint as given
       from unnest($1::bigint[], $2::numeric[]) as sample (points, rate)`,
    [samples.map(([points]) => points), samples.map(([, rate]) => rate)],
  );
  for (const { points, rate, given } of exact) {
    assert.deepEqual([isExactRate(rate), atRate(points, rate)], [true, given]);
  }
});
