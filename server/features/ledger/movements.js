// Each of these locks a card and then writes, so call it inside a transaction.
import { postEntry } from "./entries.js";
import { refuseMoney } from "./refusals.js";

export async function lockUsableCard({ db }, cardToken) {
  const card = await db.one(
    "select id, balance_yen, frozen from issued_cards where card_token = $1 for no key update",
    [cardToken],
  );
  if (!card) throw refuseMoney.card_unknown();
  if (card.frozen) throw refuseMoney.card_frozen();
  return card;
}

/** `store` is `{store_id, store_name}`. */
export async function topUp(ctx, cardToken, yen, store) {
  const { BALANCE_CAP_YEN, TOPUP_MAX_YEN } = ctx.config;
  const card = await lockUsableCard(ctx, cardToken);
  const allowed_yen = Math.max(0, Math.min(TOPUP_MAX_YEN, BALANCE_CAP_YEN - card.balance_yen));
  if (yen > allowed_yen) throw refuseMoney.over_limit({ allowed_yen });
  return postEntry(ctx, card.id, { ...store, kind: "topup", yen, channel: "card" });
}

/** The card that an entry's reversals go to, and the yen that would undo the rest of it. */
async function lockForReversal({ db }, entry) {
  const card = await db.one("select id, balance_yen from lock_current_card($1)", [entry.card_id]);
  // A statement of its own, so that it sees the refunds which held the lock before.
  const { undone } = await db.one(
    "select coalesce(sum(amount_yen), 0)::bigint as undone from ledger_entries where undoes_id = $1",
    [entry.id],
  );
  return { card, rest: 0 - entry.amount_yen - undone };
}

const postReversal = (ctx, card, { id, channel, store_name, store_id }, change) =>
  postEntry(ctx, card.id, { ...change, channel, store_name, store_id, undoes_id: id });

export async function refundPayment(ctx, payment, yen) {
  const { card, rest } = await lockForReversal(ctx, payment);
  if (yen > rest) throw refuseMoney.over_refund({ refundable_yen: rest });
  return postReversal(ctx, card, payment, { kind: "refund", yen });
}

/** Undoes a top-up, a grant of points, or what is not yet refunded of a payment. */
export async function undoEntry(ctx, entry) {
  const { card, rest } = await lockForReversal(ctx, entry);
  const { balance_yen } = card;
  if (balance_yen + rest < 0) throw refuseMoney.insufficient_balance({ balance_yen });
  if (rest) await postReversal(ctx, card, entry, { kind: "refund", yen: rest });
  if (entry.points) await postReversal(ctx, card, entry, { kind: "points", points: -entry.points });
}
