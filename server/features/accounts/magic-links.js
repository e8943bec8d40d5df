import { MINUTE } from "../../platform/clock.js";
import { perNetwork, reserveAttempt } from "../../platform/counters.js";
import { inTransaction } from "../../platform/database.js";
import { hashToken, randomDigits, randomToken } from "../../platform/keys.js";
import { tidyEmail } from "./credentials.js";
import { messages } from "./messages.js";
import { refuseAccount } from "./refusals.js";
import { startSession } from "./sessions.js";
import { ensureUser } from "./users.js";

const LIFETIME = 15 * MINUTE;
const MAX_WRONG_CODES = 5;

export async function sendMagicLink(ctx, { email: typed, language, ip }) {
  const email = tidyEmail(typed);
  if (!ctx.mailer) throw refuseAccount.mail_not_configured();
  await reserveAttempt(ctx, [{ key: ["magic link", email], max: 5 }, perNetwork("magic link", ip)]);
  const [token, code] = [randomToken(), randomDigits(8)];
  await ctx.db.run(
    "insert into magic_links (token_hash, email, code_hash, expires_at) values ($1, $2, $3, $4)",
    [hashToken(token), email, ctx.keyedHash("mail code", email, code), ctx.clock.after(LIFETIME)],
  );
  const link = `${ctx.config.PUBLIC_URL}/link?token=${token}`;
  const { subject, body } = messages[language];
  try {
    await ctx.mailer.send({ to: email, subject, text: body({ link, code }), link, token, code });
  } catch ({ code, responseCode }) {
    // The error's own text would put the address in the log.
    ctx.log.error({ code, responseCode }, "sign-in mail could not be sent");
    throw refuseAccount.mail_failed();
  }
}

/** An address sent beside the token must be the link's own; see docs/rules.md for why. */
const takeByToken = ({ db, clock }, token, email) =>
  db.one(
    `delete from magic_links
      where token_hash = $1 and email = coalesce($2, email) and expires_at > $3 and wrong_codes < $4
     returning email`,
    [hashToken(token), email, clock.now(), MAX_WRONG_CODES],
  );

/** A wrong code counts against each live link of the address, under the same row locks. */
async function takeByCode({ db, clock, keyedHash }, code, email) {
  const links = await db.rows(
    `select token_hash, code_hash = $2 as matches from magic_links
      where email = $1 and expires_at > $3 and wrong_codes < $4 order by token_hash for update`,
    [email, keyedHash("mail code", email, code), clock.now(), MAX_WRONG_CODES],
  );
  const match = links.find((link) => link.matches);
  if (match) {
    return db.one("delete from magic_links where token_hash = $1 returning email", [
      match.token_hash,
    ]);
  }
  await db.run("update magic_links set wrong_codes = wrong_codes + 1 where token_hash = any($1)", [
    links.map((link) => link.token_hash),
  ]);
}

export async function redeemMagicLink(ctx, { token, code, email: typed, language, ip }) {
  const email = typed === undefined ? null : tidyEmail(typed);
  const giveBack = await reserveAttempt(ctx, [perNetwork("sign-in", ip)]);
  const signedIn = await inTransaction(ctx, async (ctx) => {
    const link = await (token ? takeByToken(ctx, token, email) : takeByCode(ctx, code, email));
    if (!link) return null;
    const user = await ensureUser(ctx, link.email, language);
    return { token: await startSession(ctx, user.id), user };
  });
  if (!signedIn) throw refuseAccount.invalid_link();
  await giveBack();
  return signedIn;
}
