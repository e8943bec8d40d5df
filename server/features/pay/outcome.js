import { found } from "../../platform/errors.js";
import { toTransaction } from "../ledger/index.js";

const CODE_AND_ENTRIES = `
  select p.card_id as code_card_id, p.expires_at, l.code_id is not null as is_live, e.*
    from pay_codes p
    left join live_pay_codes l on l.card_id = p.card_id and l.code_id = p.id
    left join ledger_entries e on e.id = any (p.decline_ids || p.payment_id)
   where p.id = $1 and p.owner_hash = pay_code_owner($1, $2)
   order by e.id`;

/** Waits for a payment that is under way, so whatever is read afterwards is final. */
const endCode = ({ db }, userId, id) =>
  db.run(
    `delete from live_pay_codes l using pay_codes p
      where p.id = $1 and p.owner_hash = pay_code_owner($1, $2)
        and l.card_id = p.card_id and l.code_id = p.id`,
    [id, userId],
  );

/** A user's code: `{id, card_id, expires_at, status, payment, declines}`. */
export async function readPayCode(ctx, userId, id) {
  const rows = await ctx.db.rows(CODE_AND_ENTRIES, [id, userId]);
  const { code_card_id, expires_at, is_live } = found(rows[0]);
  // A till may have scanned it in its last instant, so "expired" is said only of an ended code.
  if (is_live && expires_at <= ctx.clock.now()) return endPayCode(ctx, userId, id);
  const charges = rows.filter((row) => row.id).map(toTransaction);
  const payment = charges.find(({ status }) => status === "completed") ?? null;
  return {
    id,
    card_id: code_card_id,
    expires_at,
    status: payment ? "used" : is_live ? "issued" : "expired",
    payment,
    declines: charges.filter((charge) => charge !== payment),
  };
}

export async function endPayCode(ctx, userId, id) {
  await endCode(ctx, userId, id);
  return readPayCode(ctx, userId, id);
}
