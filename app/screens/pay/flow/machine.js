/*
 * One visit to the pay code, from opening to closing, as pure functions. `advance` takes an event,
 * stamped `at` with the steady time. From the state follow what is on screen (`viewOf`), the one
 * request that should be under way (`taskOf`) and the id to keep on the phone (`last.id`).
 */

/** A code leaves the screen this long before it expires, so a late timer cannot outstay it. */
const MARGIN_MS = 1000;

export const OPENING = {
  now: 0,
  presence: "active",
  isRestored: false,
  isClosed: false,
  /** "due", "asking", or the prompt's outcome: "passed", "cancelled", "lockout", "missing", "failed". */
  lock: "due",
  /** The latest code until the shopper knows its outcome: `{id, seen}`, having seen `seen` declines. */
  last: null,
  /** That code's digits and symbols, for as long as it may be shown. */
  code: null,
  /** The server's `expires_at` for a code that it ended before the countdown did. */
  cutShort: null,
  receipt: null,
  /** What to say beside the code: `{decline}` or `{wasCaptured}`. */
  notice: null,
  /** Why there is no code: "unreachable", "frozen" or "replaced". */
  trouble: null,
  /** Goes up to start the request afresh. */
  round: 0,
};

const withoutCode = (state) => (state.code ? { code: null, notice: null } : {});

function heard(state, { id, status, payment, declines }) {
  const { last, code } = state;
  if (id !== last?.id || state.receipt) return {};
  if (payment) {
    const receipt = { payment, isEarlier: last.seen === undefined };
    return { receipt, code: null, notice: null, trouble: null };
  }
  const news = declines.length > last.seen && { notice: { decline: declines.at(-1) } };
  if (status !== "issued") {
    const cutShort = code?.expires_at ?? null;
    return { ...withoutCode(state), ...news, last: null, cutShort, trouble: null };
  }
  if (!code) return {};
  const balance_yen = news ? news.notice.decline.balance_after_yen : code.balance_yen;
  return {
    ...news,
    last: { id, seen: declines.length },
    code: { ...code, balance_yen, isDoubted: false },
  };
}

const CHANGES = {
  restored: (state, { id, payment }) => ({
    isRestored: true,
    last: id ? { id } : null,
    receipt: payment ? { payment } : null,
  }),
  answered: (state, { outcome }) => state.lock === "asking" && { lock: outcome },
  issued: (state, { code, askedAt }) =>
    taskOf(state)?.name === "issue" && {
      last: { id: code.id, seen: 0 },
      code: { ...code, endsAt: askedAt + code.expires_in_ms - MARGIN_MS },
      trouble: null,
    },
  heard,
  // Renewing a code that another phone replaced would replace that phone's in turn, for ever.
  explained(state, { snapshot }) {
    const isTimeUp = snapshot.fetched_at >= state.cutShort;
    const trouble = isTimeUp ? null : "replaced";
    return { cutShort: null, trouble: snapshot.frozen ? "frozen" : trouble };
  },
  frozen: () => ({ trouble: "frozen" }),
  // One lost request may be a change of Wi-Fi, which should not pull the code from under a scanner.
  doubted: ({ code }) => code && { code: { ...code, isDoubted: true } },
  disconnected: (state) => ({ ...withoutCode(state), trouble: state.trouble ?? "unreachable" }),
  reconnected: ({ trouble, round }) =>
    trouble === "unreachable" && { trouble: null, round: round + 1 },
  retried: (state) =>
    !state.code && {
      lock: state.lock === "passed" || state.lock === "asking" ? state.lock : "due",
      trouble: null,
      round: state.round + 1,
    },
  paidAgain: (state) => !state.last && { ...CHANGES.retried(state), receipt: null },
  captured: ({ code }) => code && { code: null, notice: { wasCaptured: true } },
  // The code stays good on the server, for a till that has read it and has yet to charge.
  moved: (state, { presence }) =>
    presence === "background"
      ? { ...withoutCode(state), presence, lock: "due", trouble: null, cutShort: null }
      : { presence },
  // One fresh try at ending the code; if that fails, the next visit finds its id.
  closed: ({ isClosed, round }) =>
    !isClosed && { isClosed: true, code: null, lock: "due", trouble: null, round: round + 1 },
  ticked: () => ({}),
};

export function advance(before, event) {
  const state = { ...before, now: event.at };
  Object.assign(state, CHANGES[event.type](state, event));
  if (state.code && state.now >= state.code.endsAt) Object.assign(state, withoutCode(state));
  if (state.isRestored && !state.isClosed && state.presence === "active") {
    // A receipt needs no lock: History shows the same to anyone who holds the phone.
    if (state.receipt) state.last = null;
    else if (state.lock === "due") state.lock = "asking";
  }
  return state;
}

/** `{name, …}`, or null. A task that reads differently from the one before replaces it. */
export function taskOf(state) {
  const { last, code, trouble, round } = state;
  if (!state.isRestored) return { name: "restore" };
  if (state.receipt) return null;
  if (state.isClosed) return last && !trouble ? { name: "end", id: last.id, round } : null;
  if (state.presence === "background") return null;
  if (code) return { name: code.isDoubted ? "check" : "watch", ...last };
  if (last) return { name: "end", id: last.id, round };
  if (state.lock !== "passed" || trouble === "frozen" || trouble === "replaced") return null;
  return { name: state.cutShort ? "explain" : "issue", round };
}

/** "receipt", "locked", "covered", "code", "waiting", or the trouble. */
export function viewOf(state) {
  if (state.receipt) return "receipt";
  if (state.lock !== "passed") return "locked";
  if (state.code) return state.presence === "active" ? "code" : "covered";
  return state.trouble ?? "waiting";
}
