import { MINUTE } from "../../platform/clock.js";
import { perNetwork, reserveAttempt } from "../../platform/counters.js";
import { inTransaction } from "../../platform/database.js";
import { hashPassword, passwordMatches, tidyEmail } from "./credentials.js";
import { refuseAccount } from "./refusals.js";
import { startSession } from "./sessions.js";
import { getUser } from "./users.js";

const FRESH_SESSION = 15 * MINUTE;

export async function signInWithPassword(ctx, { email: typed, password, ip }) {
  const email = tidyEmail(typed);
  const giveBack = await reserveAttempt(ctx, [
    { key: ["password", email], max: 10 },
    perNetwork("sign-in", ip),
  ]);
  const row = await ctx.db.one("select id, password_hash from users where email = $1", [email]);
  if (!(await passwordMatches(row?.password_hash, password))) throw refuseAccount.bad_credentials();
  await giveBack();
  return inTransaction(ctx, async (ctx) => {
    // A password that changed while this one was being checked must not yield a session.
    const isCurrent = await ctx.db.one(
      "select from users where id = $1 and password_hash = $2 for share",
      [row.id, row.password_hash],
    );
    if (!isCurrent) throw refuseAccount.bad_credentials();
    return { token: await startSession(ctx, row.id), user: await getUser(ctx, row.id) };
  });
}

/** Sets the password and ends every session but `keepSessionId`. */
export async function setPassword(ctx, userId, password, keepSessionId = 0) {
  const passwordHash = await hashPassword(password);
  await inTransaction(ctx, async ({ db }) => {
    await db.run("update users set password_hash = $2 where id = $1", [userId, passwordHash]);
    await db.run("delete from sessions where user_id = $1 and id <> $2", [userId, keepSessionId]);
  });
}

export function changePassword(ctx, { userId, sessionId, signedInAt }, password) {
  if (ctx.clock.now() - signedInAt >= FRESH_SESSION) throw refuseAccount.sign_in_again();
  return setPassword(ctx, userId, password, sessionId);
}
