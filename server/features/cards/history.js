import { japanDate, japanSpan } from "../../platform/clock.js";
import { PAGE_SIZE, readCursor, toPage } from "../../platform/paging.js";
import { toTransaction } from "../ledger/index.js";

export async function listTransactions({ db, clock }, cardId, { month, channel, kind, cursor }) {
  const [start, end] = japanSpan(month || japanDate(clock.now()), "month");
  const [beforeId] = readCursor(cursor, ["integer"]);
  const entries = await db.rows(
    `select * from ledger_entries
      where card_id = $1 and occurred_at >= $2 and occurred_at < $3
        and kind in ('topup', 'payment', 'refund')
        and channel = coalesce($4, channel) and kind = coalesce($5, kind)
        and ($6::bigint is null or id < $6)
      order by id desc limit ${PAGE_SIZE + 1}`,
    [cardId, start, end, channel || null, kind || null, beforeId],
  );
  return toPage(entries, (entry) => [entry.id], toTransaction);
}
