import { timingSafeEqual } from "node:crypto";

export const hashPin = ({ keyedHash }, cardNumber, pin) => keyedHash("pin", cardNumber, pin);

export const hashStripeCode = ({ keyedHash }, cardNumber, stripeCode) =>
  keyedHash("stripe", cardNumber, stripeCode);

export const maskCardNumber = (cardNumber) => `************${cardNumber.slice(-4)}`;

/**
 * Issues `{card_number, pin, stripe_code, balance_yen, points}` cards, each with its opening entry.
 * A number that exists is left as it is. Returns `{id, card_number}` for the new ones.
 */
export const issueCards = (ctx, cards) =>
  ctx.db.rows(
    `with issued as (
       insert into issued_cards (card_number, pin_hash, stripe_hash, balance_yen, points)
       select * from unnest($1::text[], $2::bytea[], $3::bytea[], $4::bigint[], $5::bigint[])
       on conflict (card_number) do nothing
       returning id, card_number, balance_yen, points
     ), opening as (
       insert into ledger_entries
         (card_id, kind, amount_yen, balance_after_yen, points, points_after, occurred_at)
       select id, 'opening', balance_yen, balance_yen, points, points, $6 from issued
     )
     select id, card_number from issued`,
    [
      cards.map((card) => card.card_number),
      cards.map((card) => hashPin(ctx, card.card_number, card.pin)),
      cards.map((card) => hashStripeCode(ctx, card.card_number, card.stripe_code)),
      cards.map((card) => card.balance_yen),
      cards.map((card) => card.points),
      ctx.clock.now(),
    ],
  );

export const findCard = ({ db }, cardNumber) =>
  db.one(
    `select id, card_number, balance_yen, points, frozen, replaced_by
       from issued_cards where card_number = $1`,
    [cardNumber],
  );

const NO_PIN = Buffer.alloc(32);

/** The card that a number and PIN prove, or null. An unknown number takes the same steps. */
export async function proveCard(ctx, cardNumber, pin) {
  const { pin_hash, ...card } = await ctx.db.one(
    `select c.id, c.frozen, coalesce(c.pin_hash, $2) as pin_hash
       from (select) as one_row left join issued_cards c on c.card_number = $1`,
    [cardNumber, NO_PIN],
  );
  return timingSafeEqual(pin_hash, hashPin(ctx, cardNumber, pin)) ? card : null;
}

/** Returns false for a replaced card, which stays frozen. */
export const setFrozen = async ({ db }, cardId, frozen) =>
  (await db.run("update issued_cards set frozen = $2 where id = $1 and replaced_by is null", [
    cardId,
    frozen,
  ])) === 1;
