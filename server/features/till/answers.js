// An answer is a row of `till_answers`: a request's first outcome, with its entry's columns.
import { refuse } from "../../platform/errors.js";
import { refuseCoupon } from "../coupons/index.js";
import { refuseMoney, toTransaction } from "../ledger/index.js";
import { refuseTill } from "./refusals.js";

const REFUSALS = { ...refuse, ...refuseCoupon, ...refuseMoney, ...refuseTill };

export const refusalOf = (code, details) => REFUSALS[code](details ?? {});

/** The first reply to a request as `{status, body}`, rebuilt in the language it was given in. */
export function firstReply(answer) {
  if (answer.refusal) {
    const refusal = refusalOf(answer.refusal, answer.details);
    return { status: refusal.status, body: refusal.bodyIn(answer.language) };
  }
  const isSale = answer.kind === "points";
  return { status: 201, body: isSale ? { points: answer.points_after } : toTransaction(answer) };
}

/** What a caller is told now, whether the answer is new or old. */
export function replyTo(call, answer) {
  if (answer.cancelled) throw refuseTill.request_cancelled();
  if (!answer.body_hash.equals(call.bodyHash)) throw refuse.request_conflict();
  return firstReply(answer);
}
