import { instant, integer, object, oneOf, string, uuid } from "../../platform/schemas.js";
import { referenceOf } from "./references.js";

export const kindSchema = oneOf("topup", "payment", "refund");
export const channelSchema = oneOf("card", "app");

export const transactionSchema = object({
  id: string,
  card_id: uuid,
  kind: kindSchema,
  channel: channelSchema,
  status: oneOf("completed", "declined"),
  store_name: string,
  amount_yen: integer,
  balance_after_yen: integer,
  occurred_at: instant,
});

/** A row of `ledger_entries` as shoppers and tills see it. */
export const toTransaction = (entry) => ({
  id: referenceOf(entry.id),
  card_id: entry.card_id,
  kind: entry.kind,
  channel: entry.channel,
  status: entry.declined ? "declined" : "completed",
  store_name: entry.store_name,
  amount_yen: entry.amount_yen,
  balance_after_yen: entry.balance_after_yen,
  occurred_at: entry.occurred_at,
});

/** Adds loyalty points to a card and returns its new total. */
export async function creditPoints({ db, clock }, cardId, points) {
  const entry = await db.one("select points_after from post_entry($1, 'points', 0, $2, $3)", [
    cardId,
    points,
    clock.now(),
  ]);
  return entry.points_after;
}
