import {
  between,
  instant,
  integer,
  nullable,
  number,
  object,
  oneOf,
  string,
  uuid,
} from "../../platform/schemas.js";

export const RANKS = ["regular", "bronze", "silver", "gold", "platinum"];
export const rankSchema = oneOf(...RANKS);
export const sourceSchema = oneOf(
  "news_read",
  "my_store",
  "referral",
  "survey",
  "rank_bonus",
  "exchange",
);

export const pointsSchema = object({
  balance: integer,
  rank: rankSchema,
  points_3m: integer,
  next_rank: { ...nullable(rankSchema), enum: [...RANKS, null] },
  points_to_next: nullable(integer),
  exchange_rate: number,
});

export const pointEventSchema = object({
  id: uuid,
  user_id: uuid,
  source: sourceSchema,
  source_ref: string,
  amount: integer,
  created_at: instant,
});

/** What one award may be worth. */
export const awardSchema = between(0, 100_000);

// At the lowest rate, the smallest exchange still gives a loyalty point.
const rateSchema = { type: "number", minimum: 0.01, maximum: 100 };

export const rankRuleSchema = object(
  {},
  { min_points_3m: between(0, 10_000_000), exchange_rate: rateSchema, rankup_bonus: awardSchema },
);
