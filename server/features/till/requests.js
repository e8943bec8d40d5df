import { inTransaction } from "../../platform/database.js";
import { found, Refusal } from "../../platform/errors.js";
import { restoreCoupons } from "../coupons/index.js";
import { undoEntry } from "../ledger/index.js";
import { firstReply, replyTo } from "./answers.js";
import { refuseTill } from "./refusals.js";

const lockRequest = ({ db }, terminal, requestId) =>
  db.one("select * from lock_request($1, $2) where request_id is not null", [
    terminal.id,
    requestId,
  ]);

async function attempt(ctx, work) {
  await ctx.db.run("savepoint work");
  try {
    return await work(ctx);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await ctx.db.run("rollback to work");
    return { refusal: error.code, details: error.details };
  }
}

/**
 * Runs `work`, which posts an entry or refuses, unless this call has been answered before. The
 * answer is committed with the work, so a repeat gets the same `{status, body}` whatever fails.
 */
export const answerOnce = (ctx, terminal, call, work) =>
  inTransaction(ctx, async (ctx) => {
    const earlier = await lockRequest(ctx, terminal, call.requestId);
    if (earlier) return replyTo(call, earlier);
    const { requestId, bodyHash, language } = call;
    const answer = { ...(await attempt(ctx, work)), language };
    await ctx.db.run(
      `insert into till_requests
         (terminal_id, request_id, body_hash, entry_id, refusal, details, language)
       values ($1, $2, $3, $4, $5, $6, $7)`,
      [terminal.id, requestId, bodyHash, answer.id, answer.refusal, answer.details, language],
    );
    return firstReply(answer);
  });

export async function describeRequest(ctx, terminal, requestId) {
  const answer = found(await lockRequest(ctx, terminal, requestId));
  return {
    status: answer.cancelled ? "cancelled" : answer.refusal ? "declined" : "completed",
    reply: answer.body_hash && firstReply(answer).body,
  };
}

/** Undoes a request, or makes sure that it never happens if it has yet to arrive. */
export const cancelRequest = (ctx, terminal, requestId) =>
  inTransaction(ctx, async (ctx) => {
    const answer = await lockRequest(ctx, terminal, requestId);
    if (answer?.cancelled) return;
    if (answer?.kind === "refund") throw refuseTill.not_cancellable();
    if (answer?.id) await undoEntry(ctx, answer);
    if (answer?.kind === "points") await restoreCoupons(ctx, answer.id);
    await ctx.db.run(
      `insert into till_requests (terminal_id, request_id, cancelled) values ($1, $2, true)
       on conflict (terminal_id, request_id) do update set cancelled = true`,
      [terminal.id, requestId],
    );
  });
