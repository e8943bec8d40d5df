import { inTransaction } from "../../platform/database.js";
import { refuse } from "../../platform/errors.js";
import { tidyCode } from "../../platform/typed-codes.js";
import { award, awardAmounts } from "../points/index.js";
import { refuseReferral } from "./refusals.js";

async function readReferee({ db }, userId) {
  const referee = await db.one(
    `select referral_code, referred_by,
            referred_by is null and not exists (select from held_cards where user_id = $1) as can_enter
       from users where id = $1`,
    [userId],
  );
  if (!referee) throw refuse.unauthorized();
  return referee;
}

// Entering a code and linking a card take turns. A lock on the user's row would do the same,
// but could deadlock with the deletion of their referrer.
const asReferee = (ctx, userId, work) =>
  inTransaction(ctx, async (ctx) => {
    await ctx.db.run("select pg_advisory_xact_lock(hashtextextended($1, 0))", [
      `referee ${userId}`,
    ]);
    return work(ctx, await readReferee(ctx, userId));
  });

export async function readReferral(ctx, userId) {
  const { referral_code, referred_by, can_enter } = await readReferee(ctx, userId);
  const { referral } = await awardAmounts(ctx);
  return { code: referral_code, point_award: referral, referred: Boolean(referred_by), can_enter };
}

/** Records who referred the user. Entering the same code again is harmless. */
export const enterReferralCode = (ctx, userId, typed) =>
  asReferee(ctx, userId, async ({ db }, referee) => {
    const referrer = await db.one("select id from users where referral_code = $1 for key share", [
      tidyCode(typed),
    ]);
    if (!referrer) throw refuseReferral.unknown_referral_code();
    if (referrer.id === userId) throw refuseReferral.self_referral();
    if (referrer.id === referee.referred_by) return;
    if (!referee.can_enter) throw refuseReferral.referral_too_late();
    await db.run("update users set referred_by = $2 where id = $1", [userId, referrer.id]);
  });

async function payReferrer(ctx, { referrerId, refereeId, cardId }) {
  const isClaimed = await ctx.db.run(
    `insert into referred_cards (card_id)
     select $1::uuid from card_lineage($1) as lineage (ids)
      where not exists (select from referred_cards where card_id = any (ids))
        and not exists (select from held_cards where user_id = $2 and card_id = any (ids))
     on conflict do nothing`,
    [cardId, referrerId],
  );
  if (!isClaimed) return;
  const given = await award(ctx, {
    userId: referrerId,
    source: "referral",
    // Once per referee, without naming them in an event that outlives their account.
    ref: ctx.keyedHash("referee", refereeId).toString("base64url"),
    amount: (await awardAmounts(ctx)).referral,
  });
  if (!given) await ctx.db.run("delete from referred_cards where card_id = $1", [cardId]);
}

/** Call in the transaction that links a card. It pays the user's referrer, if that is due. */
export const noteCardLinked = (ctx, { userId, cardId }) =>
  asReferee(ctx, userId, async (ctx, { referred_by }) => {
    await ctx.db.run("insert into held_cards values ($1, $2) on conflict do nothing", [
      userId,
      cardId,
    ]);
    if (referred_by) await payReferrer(ctx, { referrerId: referred_by, refereeId: userId, cardId });
  });
