import { refuse } from "../../platform/errors.js";
import { grantReward } from "../coupons/index.js";
import { creditPoints } from "../ledger/index.js";
import { atRate, readPoints, spendPoints, withPointsLocked } from "../points/index.js";
import { claimCard } from "./card-turns.js";
import { refuseExchange } from "./refusals.js";

const MINIMUM = 100;

function requireBalance({ balance }, cost) {
  if (cost > balance) throw refuseExchange.insufficient_points({ balance });
}

/** What `app_points` would give now. With an `exchange_rate`, that must still be the member's. */
export async function quoteExchange(ctx, userId, { app_points, exchange_rate: confirmed }) {
  if (app_points < MINIMUM) throw refuseExchange.below_minimum({ minimum: MINIMUM });
  const points = await readPoints(ctx, userId);
  const { exchange_rate } = points;
  requireBalance(points, app_points);
  if ((confirmed ?? exchange_rate) !== exchange_rate) {
    throw refuseExchange.rate_changed({ exchange_rate });
  }
  return { app_points, exchange_rate, loyalty_points: atRate(app_points, exchange_rate) };
}

async function buyLoyaltyPoints(ctx, shopper, asked) {
  const { app_points, loyalty_points } = await quoteExchange(ctx, shopper.userId, asked);
  await claimCard(ctx, shopper);
  await creditPoints(ctx, shopper.cardId, loyalty_points);
  return { cost: app_points, loyalty_points };
}

async function buyReward(ctx, shopper, { reward_id, point_cost: confirmed }) {
  const cost = await grantReward(ctx, shopper.userId, reward_id);
  if ((confirmed ?? cost) !== cost) throw refuseExchange.price_changed({ point_cost: cost });
  requireBalance(await readPoints(ctx, shopper.userId), cost);
  await claimCard(ctx, shopper);
  return { cost, loyalty_points: 0 };
}

/** Returns `{loyalty_points, balance}`. A refusal changes nothing, and leaves the id free. */
export const exchange = (ctx, shopper, { request_id, ...asked }) =>
  withPointsLocked(ctx, shopper.userId, async (ctx) => {
    const { userId } = shopper;
    const request = [userId, request_id, asked];
    const first = await ctx.db.one(
      `select loyalty_points, balance, asked = $3 as is_same from point_exchanges
        where user_id = $1 and request_id = $2`,
      request,
    );
    if (first && !first.is_same) throw refuse.request_conflict();
    if (first) return first;

    const buy = asked.reward_id ? buyReward : buyLoyaltyPoints;
    const { cost, loyalty_points } = await buy(ctx, shopper, asked);
    const balance = await spendPoints(ctx, { userId, ref: request_id, points: cost });
    await ctx.db.run(
      `insert into point_exchanges (user_id, request_id, asked, loyalty_points, balance)
       values ($1, $2, $3, $4, $5)`,
      [...request, loyalty_points, balance],
    );
    return { loyalty_points, balance };
  });
