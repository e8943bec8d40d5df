import { CallError } from "../../../api/client";
import { deletePayCode, getPayCode, getSnapshot, postPayCode } from "../../../api/pay";
import { steadyNow } from "../../../device/steadyTime";
import { noteBalance } from "../../../hooks/useCard";

/*
 * The requests that the machine asks for. Each gets `(task, send, signal)` and tells what happened
 * through `send`, which does nothing once the machine has moved on and `signal` is aborted.
 */

// A last good wait, a lost one and a lost check together stay within the app's 10-second deadline.
const WAIT_SECONDS = 3;
const WATCH_MS = 4000;
const CHECK_MS = 2500;

const RETRY_MS = 1500;
const BREATH_MS = 300;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Repeats `attempt` for as long as the task stands, starting at most once in `ms`. */
async function repeat(ms, signal, attempt, onFailure) {
  while (!signal.aborted) {
    const paced = pause(ms);
    await attempt().catch((error) => {
      if (!(error instanceof CallError)) throw error;
      onFailure(error);
    });
    await paced;
  }
}

const untilAnswered = (attempt) => (task, send, signal) =>
  repeat(
    RETRY_MS,
    signal,
    async () => send(await attempt(task, signal)),
    (error) => send({ type: error.code === "card_frozen" ? "frozen" : "disconnected" }),
  );

function toNews(id, outcome) {
  const latest = outcome.payment ?? outcome.declines.at(-1);
  if (latest) noteBalance(latest.balance_after_yen, latest.occurred_at);
  return { type: "heard", id, ...outcome };
}

export const TASKS = {
  issue: untilAnswered(async (task, signal) => {
    // The code's life began at some time after this, so the countdown can only be early.
    const askedAt = steadyNow();
    const code = await postPayCode(signal);
    noteBalance(code.balance_yen, code.issued_at);
    return { type: "issued", code, askedAt };
  }),

  end: untilAnswered(async ({ id }, signal) => toNews(id, await deletePayCode(id, signal))),

  explain: untilAnswered(async (task, signal) => ({
    type: "explained",
    snapshot: await getSnapshot(signal),
  })),

  watch({ id, seen }, send, signal) {
    const options = { wait: WAIT_SECONDS, seen, deadlineMs: WATCH_MS, signal };
    // Keeps a watch that fails at once from spinning with a check that passes.
    const breath = pause(BREATH_MS);
    return repeat(
      BREATH_MS,
      signal,
      async () => send(toNews(id, await getPayCode(id, options))),
      () => breath.then(() => send({ type: "doubted" })),
    );
  },

  check: ({ id, seen }, send, signal) =>
    getPayCode(id, { wait: 0, seen, deadlineMs: CHECK_MS, signal }).then(
      (outcome) => send(toNews(id, outcome)),
      () => send({ type: "disconnected" }),
    ),
};
