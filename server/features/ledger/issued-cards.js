import { timingSafeEqual } from "node:crypto";

export const hashPin = ({ keyedHash }, cardNumber, pin) => keyedHash("pin", cardNumber, pin);

export const hashStripeCode = ({ keyedHash }, cardNumber, stripeCode) =>
  keyedHash("stripe", cardNumber, stripeCode);

export const maskCardNumber = (cardNumber) => `************${cardNumber.slice(-4)}`;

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
