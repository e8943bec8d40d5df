import { DAY, MINUTE } from "../../platform/clock.js";

/* The arithmetic of failed registrations. `account` and `number` are their tables' rows. */

const LOCK_AT = 5;
const LOCK_FOR = 30 * MINUTE;
const HOLD_AT = 20;
const ACCOUNT_FORGIVEN_AFTER = DAY;
export const ACCOUNT_REMEMBERED_FOR = 90 * DAY;

const CLEAR = { failures: 0, lock_until: null };

const afterLock = (row, now) =>
  row.lock_until && row.lock_until <= now ? { ...row, ...CLEAR } : row;

/** Both counts as they stand at `now`. Either row may be missing. */
export function countsAt(now, accountRow, numberRow) {
  const account = afterLock(accountRow ?? { ...CLEAR, failed_at: [], held: false }, now);
  const number = afterLock(numberRow ?? { ...CLEAR, failures_since_success: 0, held: false }, now);
  const isForgiven = now - account.failed_at.at(-1) >= ACCOUNT_FORGIVEN_AFTER;
  return {
    account: {
      ...account,
      ...(isForgiven && CLEAR),
      failed_at: account.failed_at.filter((at) => now - at < ACCOUNT_REMEMBERED_FOR),
    },
    number,
  };
}

export function withFailure({ account, number }, now) {
  const counted = ({ failures }) => ({
    failures: failures + 1,
    lock_until: failures + 1 >= LOCK_AT ? new Date(now.getTime() + LOCK_FOR) : null,
  });
  const failed_at = [...account.failed_at, now];
  const failures_since_success = number.failures_since_success + 1;
  return {
    account: { ...counted(account), failed_at, held: failed_at.length >= HOLD_AT },
    number: {
      ...counted(number),
      failures_since_success,
      held: failures_since_success >= HOLD_AT,
    },
  };
}

export const attemptsLeft = ({ account, number }) =>
  LOCK_AT - Math.max(account.failures, number.failures);

export const isHeld = ({ account, number }) => account.held || number.held;

/** The lock in force, or null. The time left spares a phone from trusting its own clock. */
export function lockOf({ account, number }, now) {
  const until = Math.max(account.lock_until, number.lock_until);
  if (!until) return null;
  return {
    lock_until: new Date(until),
    unlocks_in_ms: until - now,
    scope: account.lock_until ? "account" : "number",
  };
}
