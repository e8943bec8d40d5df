import { batchedRead } from "../../platform/batching.js";
import { found } from "../../platform/errors.js";
import { findEntries, toTransaction } from "../ledger/index.js";

const findCode = batchedRead(
  { id: "uuid", user_id: "uuid" },
  `select p.card_id, p.expires_at, l.code_id is not null as is_live,
          array_remove(p.decline_ids || p.payment_id, null) as entry_ids
     from pay_codes p left join live_pay_codes l on l.card_id = p.card_id and l.code_id = p.id
    where p.id = asked.id and p.owner_hash = pay_code_owner(asked.id, asked.user_id)`,
);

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
  const code = found(await findCode(ctx, { id, user_id: userId }));
  const { card_id, expires_at, is_live, entry_ids } = code;
  // A till may have scanned it in its last instant, so "expired" is said only of an ended code.
  if (is_live && expires_at <= ctx.clock.now()) return endPayCode(ctx, userId, id);
  const charges = entry_ids.length ? (await findEntries(ctx, entry_ids)).map(toTransaction) : [];
  const payment = charges.find(({ status }) => status === "completed") ?? null;
  return {
    id,
    card_id,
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
