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

export const findEntry = ({ db }, entryId) =>
  db.one("select * from ledger_entries where id = $1", [entryId]);

export const findEntries = ({ db }, entryIds) =>
  db.rows("select * from ledger_entries where id = any ($1) order by id", [entryIds]);

/** Changes a card's yen and points, and returns the entry that says so. */
export function postEntry({ db, clock }, cardId, { kind, yen = 0, points = 0, ...where }) {
  return db.one("select * from post_entry($1, $2, $3, $4, $5, $6, $7, $8, $9)", [
    cardId,
    kind,
    yen,
    points,
    clock.now(),
    where.channel,
    where.store_name,
    where.store_id,
    where.undoes_id,
  ]);
}

/** Adds loyalty points to a card, or to its replacement, and returns the new total. */
export async function creditPoints({ db, clock }, cardId, points) {
  const entry = await db.one(
    `select e.points_after from lock_current_card($1) c, post_entry(c.id, 'points', 0, $2, $3) e`,
    [cardId, points, clock.now()],
  );
  return entry.points_after;
}
