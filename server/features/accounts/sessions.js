import { DAY, MINUTE } from "../../platform/clock.js";
import { refuse } from "../../platform/errors.js";
import { hashToken, randomToken } from "../../platform/keys.js";

const LIFETIME = 180 * DAY;
// A session in use is extended at most this often, so that reads stay reads.
const EXTEND_EVERY = 30 * MINUTE;

export async function startSession({ db, clock }, userId) {
  const token = randomToken();
  await db.run(
    "insert into sessions (token_hash, user_id, created_at, expires_at) values ($1, $2, $3, $4)",
    [hashToken(token), userId, clock.now(), clock.after(LIFETIME)],
  );
  return token;
}

/**
 * Judges what a query found for a token: a row with `session_id` and `session_expires_at`, or
 * nothing. Hot routes read the session in their own statement and pass its row through here.
 */
export async function acceptSession({ db, clock }, row) {
  const left = row ? row.session_expires_at - clock.now() : 0;
  if (left <= 0) throw refuse.unauthorized();
  if (left < LIFETIME - EXTEND_EVERY) {
    await db.run("update sessions set expires_at = $2 where id = $1", [
      row.session_id,
      clock.after(LIFETIME),
    ]);
  }
  return row;
}

/** Ends one session, or all of the user's when none is named, and stops their pushes. */
export async function signOut({ db }, userId, sessionId = null) {
  await db.run("update users set push_token = null where id = $1", [userId]);
  await db.run("delete from sessions where user_id = $1 and id = coalesce($2, id)", [
    userId,
    sessionId,
  ]);
}

/** A sign-in's reply with the key that ends its session. The key is good for nothing else. */
export const withRevocationKey = (signedIn) => ({
  ...signedIn,
  revocation_key: hashToken(signedIn.token).toString("hex"),
});

/** Signs out for a phone that has already thrown its token away. An unknown key does nothing. */
export async function revokeSession(ctx, key) {
  const session = await ctx.db.one("select id, user_id from sessions where token_hash = $1", [
    Buffer.from(key, "hex"),
  ]);
  if (session) await signOut(ctx, session.user_id, session.id);
}
