import { inTransaction } from "../../platform/database.js";
import { refuse } from "../../platform/errors.js";
import { isExactRate } from "./rates.js";

/** The five rules, lowest rank first. */
export const listRankRules = ({ db }) =>
  db.rows(
    `select rank, min_points_3m, exchange_rate::float8 as exchange_rate, rankup_bonus
       from rank_rules order by rank`,
  );

function checkRule(rule, below) {
  const refuseField = (field, must) =>
    refuse.invalid_request({
      cause: `${field} of ${rule.rank} must ${must}`,
      field,
      rank: rule.rank,
    });
  if (!below && rule.min_points_3m !== 0) throw refuseField("min_points_3m", "be 0");
  if (below && rule.min_points_3m <= below.min_points_3m) {
    throw refuseField("min_points_3m", `be above ${below.rank}'s ${below.min_points_3m}`);
  }
  if (!isExactRate(rule.exchange_rate)) {
    throw refuseField("exchange_rate", "have at most 4 decimal places");
  }
}

/** Applies `{[rank]: changes}` together, so several thresholds can move at once. Returns all rules. */
export const updateRankRules = (ctx, changesByRank) =>
  inTransaction(ctx, async (ctx) => {
    await ctx.db.run("select from rank_rules order by rank for update");
    const rules = (await listRankRules(ctx)).map((rule) => ({
      ...rule,
      ...changesByRank[rule.rank],
    }));
    rules.forEach((rule, index) => checkRule(rule, rules[index - 1]));
    await ctx.db.run(
      `update rank_rules r
          set (min_points_3m, exchange_rate, rankup_bonus) =
              (n.min_points_3m, n.exchange_rate, n.rankup_bonus)
         from json_populate_recordset(null::rank_rules, $1) n where n.rank = r.rank`,
      [JSON.stringify(rules)],
    );
    return rules;
  });

/** `{my_store, referral}`: the points for saving a store and for referring a friend. */
export const awardAmounts = ({ db }) => db.one("select my_store, referral from award_amounts");

export const updateAwardAmounts = ({ db }, { my_store, referral }) =>
  db.one(
    `update award_amounts set my_store = coalesce($1, my_store), referral = coalesce($2, referral)
     returning my_store, referral`,
    [my_store, referral],
  );
