import { passwordMatches, tidyEmail } from "../features/accounts/index.js";
import { HOUR, MINUTE } from "../platform/clock.js";
import { reserveAttempt } from "../platform/counters.js";
import { hashToken, randomToken } from "../platform/keys.js";

const IDLE_LIMIT = 8 * HOUR;
const EXTEND_EVERY = 10 * MINUTE;

/** The staff member whose password this is, or undefined. Failures count toward the rate limit. */
export async function checkPassword(ctx, { email: typed, password, ip }) {
  const email = tidyEmail(typed);
  const giveBack = await reserveAttempt(ctx, [
    { key: ["staff password", email], max: 10 },
    { key: ["staff password", "network", ip], max: 100 },
  ]);
  const staff = await ctx.db.one(
    "select id, password_hash from staff where email = $1 and not disabled",
    [email],
  );
  if (!(await passwordMatches(staff?.password_hash, password))) return undefined;
  await giveBack();
  return staff;
}

/** A session token. It is good for nothing if `password_hash` has been replaced meanwhile. */
export async function startSession({ db, clock }, { id, password_hash = null }) {
  const token = randomToken();
  await db.run(
    `insert into staff_sessions (token_hash, staff_id, expires_at)
     select $1, id, $3 from staff
      where id = $2 and password_hash = coalesce($4, password_hash) for share`,
    [hashToken(token), id, clock.after(IDLE_LIMIT), password_hash],
  );
  return token;
}

/** Who holds a session token, with their role as it is now; or null. */
export async function staffOf({ db, clock }, token) {
  if (!token) return null;
  const row = await db.one(
    `select id, email, role, expires_at from staff_sessions join staff on id = staff_id
      where token_hash = $1 and expires_at > $2 and not disabled`,
    [hashToken(token), clock.now()],
  );
  if (!row) return null;
  const { expires_at, ...staff } = row;
  if (expires_at < clock.after(IDLE_LIMIT - EXTEND_EVERY)) {
    await db.run("update staff_sessions set expires_at = $2 where token_hash = $1", [
      hashToken(token),
      clock.after(IDLE_LIMIT),
    ]);
  }
  return staff;
}

export const endSession = ({ db }, token) =>
  db.run("delete from staff_sessions where token_hash = $1", [hashToken(token)]);
