import { DAY } from "../../platform/clock.js";
import { refuse } from "../../platform/errors.js";
import { ACCOUNT_REMEMBERED_FOR, countsAt, lockOf } from "./counts.js";

const NUMBER_REMEMBERED_FOR = 365 * DAY;

const hashNumber = ({ keyedHash }, cardNumber) => keyedHash("tried number", cardNumber);

const accountRow = ({ db }, userId) =>
  db.one("select * from account_failures where user_id = $1", [userId]);

const numberRow = ({ db }, numberHash) =>
  db.one("select * from number_failures where number_hash = $1", [numberHash]);

/**
 * Makes every other attempt by this account or on this number wait until the transaction ends, on
 * any instance. The account always comes first, so no two attempts can wait for each other.
 */
export async function takeTurn(ctx, userId, cardNumber) {
  const queueFor = (key) =>
    ctx.db.run("select pg_advisory_xact_lock($1)", [String(key.readBigInt64BE())]);
  await queueFor(ctx.keyedHash("trying account", userId));
  await queueFor(hashNumber(ctx, cardNumber));
  await keepAccount(ctx, userId);
}

/** Holds off the account's deletion until the transaction ends, or refuses if it came first. */
export async function keepAccount({ db }, userId) {
  const user = await db.one("select from users where id = $1 for key share", [userId]);
  if (!user) throw refuse.unauthorized();
}

/** The counts of an account and a number; either may be absent. */
export async function readCounts(ctx, { userId, cardNumber }, now = ctx.clock.now()) {
  const account = userId && (await accountRow(ctx, userId));
  const number = cardNumber && (await numberRow(ctx, hashNumber(ctx, cardNumber)));
  return countsAt(now, account, number);
}

/** The counts of an account and of the number that it was last refused. */
export async function readAccountCounts(ctx, userId, now = ctx.clock.now()) {
  const account = await accountRow(ctx, userId);
  return countsAt(now, account, account && (await numberRow(ctx, account.number_hash)));
}

export async function currentLock(ctx, userId) {
  const now = ctx.clock.now();
  return lockOf(await readAccountCounts(ctx, userId, now), now);
}

export const saveAccount = (ctx, userId, cardNumber, { failures, lock_until, failed_at, held }) =>
  ctx.db.run(
    `insert into account_failures
       (user_id, failures, lock_until, failed_at, held, number_hash, refused_at)
     values ($1, $2, $3, $4, $5, $6, $7)
     on conflict (user_id) do update set
       failures = $2, lock_until = $3, failed_at = $4, held = $5, number_hash = $6, refused_at = $7`,
    [userId, failures, lock_until, failed_at, held, hashNumber(ctx, cardNumber), ctx.clock.now()],
  );

export const saveNumber = (ctx, cardNumber, number) =>
  ctx.db.run(
    `insert into number_failures
       (number_hash, failures, lock_until, failures_since_success, held, refused_at, is_issued)
     values ($1, $2, $3, $4, $5, $6, exists (select from issued_cards where card_number = $7))
     on conflict (number_hash) do update set
       failures = $2, lock_until = $3, failures_since_success = $4, held = $5, refused_at = $6,
       is_issued = excluded.is_issued`,
    [
      hashNumber(ctx, cardNumber),
      number.failures,
      number.lock_until,
      number.failures_since_success,
      number.held,
      ctx.clock.now(),
      cardNumber,
    ],
  );

/**
 * Clears an account's failures, lock and hold, and the lock of the number that it was last refused,
 * which the same slips set. That number's longer count stands: it may be someone else's card.
 */
export const releaseAccount = ({ db }, userId) =>
  db.run(
    `with released as (delete from account_failures where user_id = $1 returning number_hash)
     update number_failures set failures = 0, lock_until = null
      where number_hash in (select number_hash from released)`,
    [userId],
  );

/** Clears a number's failures, lock and hold. */
export const releaseNumber = (ctx, cardNumber) =>
  ctx.db.run("delete from number_failures where number_hash = $1", [hashNumber(ctx, cardNumber)]);

/** Issued and unknown numbers are forgotten alike, but for the hold on a real card. */
export async function purgeFailures({ db, clock }) {
  await db.run("delete from account_failures where refused_at <= $1 and not held", [
    clock.after(-ACCOUNT_REMEMBERED_FOR),
  ]);
  await db.run("delete from number_failures where refused_at <= $1 and not (held and is_issued)", [
    clock.after(-NUMBER_REMEMBERED_FOR),
  ]);
}
