import { hashPin, hashStripeCode } from "./issued-cards.js";

/** A `{card_number, pin, stripe_code, balance_yen, points}` card with its secrets hashed, as JSON. */
export const hashCardSecrets = (ctx, { card_number, pin, stripe_code, balance_yen, points }) => ({
  card_number,
  pin_hash: `\\x${hashPin(ctx, card_number, pin).toString("hex")}`,
  stripe_hash: `\\x${hashStripeCode(ctx, card_number, stripe_code).toString("hex")}`,
  balance_yen,
  points,
});

const GIVEN = "jsonb_populate_recordset(null::issued_cards, $1)";

const issueHashed = ({ db, clock }, cards) =>
  db.rows(
    `with issued as (
       insert into issued_cards (card_number, pin_hash, stripe_hash, balance_yen, points)
       select card_number, pin_hash, stripe_hash, balance_yen, points from ${GIVEN}
       on conflict (card_number) do nothing
       returning id, card_number, balance_yen, points
     ), opening as (
       insert into ledger_entries
         (card_id, kind, amount_yen, balance_after_yen, points, points_after, occurred_at)
       select id, 'opening', balance_yen, balance_yen, points, points, $2 from issued
     )
     select id, card_number from issued`,
    [JSON.stringify(cards), clock.now()],
  );

/**
 * Issues cards, each with its opening entry, and returns `{id, card_number}` for the new ones.
 * A number that exists is left as it is.
 */
export const issueCards = (ctx, cards) =>
  issueHashed(
    ctx,
    cards.map((card) => hashCardSecrets(ctx, card)),
  );

/** Issues the new cards of an import. Of a known card, only the PIN and stripe code change. */
export async function saveHashedCards(ctx, cards) {
  if ((await issueHashed(ctx, cards)).length === cards.length) return;
  await ctx.db.run(
    `update issued_cards c set pin_hash = given.pin_hash, stripe_hash = given.stripe_hash
       from ${GIVEN} given
      where c.card_number = any($2) and c.card_number = given.card_number
        and (c.pin_hash, c.stripe_hash) <> (given.pin_hash, given.stripe_hash)`,
    [JSON.stringify(cards), cards.map((card) => card.card_number)],
  );
}

export const countIssued = async ({ db }, cardNumbers) =>
  (await db.one("select count(*) from issued_cards where card_number = any($1)", [cardNumbers]))
    .count;
