import { batchedWrite } from "../../platform/batching.js";
import { refuse } from "../../platform/errors.js";
import { entryIdOf, findEntry, hashStripeCode, refundPayment } from "../ledger/index.js";
import { hashPayCode } from "../pay/index.js";
import { replyTo } from "./answers.js";
import { refuseTill } from "./refusals.js";

const pay = batchedWrite(
  {
    key_hash: "bytea",
    request_id: "text",
    body_hash: "bytea",
    language: "text",
    yen: "bigint",
    code_hash: "bytea",
    card_number: "text",
    stripe_hash: "bytea",
    merchant_name: "text",
  },
  `select a.body_hash, a.cancelled, a.refusal, a.details, a.language, a.id, a.card_id, a.kind,
          a.channel, a.store_name, a.amount_yen, a.balance_after_yen, a.occurred_at
     from active_terminals t
     left join take_payment(t, asked.request_id, asked.body_hash, asked.language, asked.yen,
                            asked.code_hash, asked.card_number, asked.stripe_hash,
                            asked.merchant_name, asked.at) a on true
    where t.key_hash = asked.key_hash`,
);

/** The key's check, the replay and the payment, in one round trip. Gives `{status, body}`. */
export async function takePayment(ctx, keyHash, call, payment) {
  const { amount_yen, code, card_number, stripe_code, merchant_name } = payment;
  const answer = await pay(ctx, {
    key_hash: keyHash,
    request_id: call.requestId,
    body_hash: call.bodyHash,
    language: call.language,
    yen: amount_yen,
    ...(code
      ? { code_hash: hashPayCode(ctx, code), merchant_name }
      : { card_number, stripe_hash: hashStripeCode(ctx, card_number, stripe_code) }),
  });
  if (!answer) throw refuseTill.unauthorized();
  if (answer.cancelled !== null) return replyTo(call, answer);
  // The gateway, with no merchant to pay.
  if (!code) throw refuseTill.not_allowed();
  throw refuse.invalid_request({
    cause: "the scheme's gateway must give merchant_name",
    field: "merchant_name",
  });
}

/** Any terminal of the store that took a payment may refund it, and any of the gateway's its own. */
export async function refund(ctx, terminal, { payment_id, amount_yen }) {
  const entry = await findEntry(ctx, entryIdOf(payment_id));
  const isOwn =
    entry?.kind === "payment" && !entry.declined && entry.store_id === terminal.store_id;
  if (!isOwn) throw refuse.not_found();
  return refundPayment(ctx, entry, amount_yen);
}
