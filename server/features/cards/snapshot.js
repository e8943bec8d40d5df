import { batchedRead } from "../../platform/batching.js";
import { refuse } from "../../platform/errors.js";
import { boolean, instant, integer, object, string } from "../../platform/schemas.js";
import { acceptSession } from "../accounts/index.js";
import { maskCardNumber } from "../ledger/index.js";

export const snapshotSchema = object({
  card_number_masked: string,
  balance_yen: integer,
  points: integer,
  frozen: boolean,
  fetched_at: instant,
});

/** The columns and tables that give a session `s` with its link `l` and card `c`, if any. */
export const SESSION_AND_CARD = {
  columns: `s.id as session_id, s.expires_at as session_expires_at,
    c.card_number, c.balance_yen, c.points, c.frozen`,
  tables: `sessions s
    left join card_links l on l.user_id = s.user_id
    left join issued_cards c on c.id = l.card_id`,
};

export const toSnapshot = (row, now) => ({
  card_number_masked: maskCardNumber(row.card_number),
  balance_yen: row.balance_yen,
  points: row.points,
  frozen: row.frozen,
  fetched_at: now,
});

const findSnapshot = batchedRead(
  { token_hash: "bytea" },
  `select ${SESSION_AND_CARD.columns} from ${SESSION_AND_CARD.tables}
  where s.token_hash = asked.token_hash`,
);

export async function readSnapshot(ctx, tokenHash) {
  const row = await acceptSession(ctx, await findSnapshot(ctx, { token_hash: tokenHash }));
  if (!row.card_number) throw refuse.card_required();
  return toSnapshot(row, ctx.clock.now());
}
