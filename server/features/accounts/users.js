import { inTransaction } from "../../platform/database.js";
import { refuse } from "../../platform/errors.js";
import { randomText } from "../../platform/keys.js";

// Without 0, 1, I, L and O, which people misread.
const REFERRAL_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

const USER = `id, email, created_at, referral_code, referred_by, push_token, language,
  notify_flyers, notify_news, notify_coupons, password_hash is not null as has_password`;

export async function getUser({ db }, userId) {
  const user = await db.one(`select ${USER} from users where id = $1`, [userId]);
  if (!user) throw refuse.unauthorized();
  return user;
}

/** `email` is already tidied. */
export const findUserByEmail = ({ db }, email) =>
  db.one(`select ${USER} from users where email = $1`, [email]);

/** The account of a proved address, made if this is its first sign-in. */
export async function ensureUser(ctx, email, language) {
  for (;;) {
    await ctx.db.run(
      `insert into users (email, created_at, referral_code, language) values ($1, $2, $3, $4)
       on conflict do nothing`,
      [email, ctx.clock.now(), randomText(REFERRAL_ALPHABET, 8), language],
    );
    // Missing only when the referral code was taken, so another is drawn.
    const user = await findUserByEmail(ctx, email);
    if (user) return user;
  }
}

export const updateUser = (ctx, userId, changes) =>
  inTransaction(ctx, async (ctx) => {
    const { notify_flyers, notify_news, notify_coupons, language, push_token } = changes;
    if (push_token) {
      // Two accounts that claim one token together take turns.
      await ctx.db.run("select pg_advisory_xact_lock(hashtextextended($1, 0))", [push_token]);
      await ctx.db.run("update users set push_token = null where push_token = $1", [push_token]);
    }
    await ctx.db.run(
      `update users set notify_flyers = coalesce($2, notify_flyers),
              notify_news = coalesce($3, notify_news), notify_coupons = coalesce($4, notify_coupons),
              language = coalesce($5, language), push_token = case when $6 then $7 else push_token end
        where id = $1`,
      [
        userId,
        notify_flyers,
        notify_news,
        notify_coupons,
        language,
        "push_token" in changes,
        push_token,
      ],
    );
    return getUser(ctx, userId);
  });

/** Removes the user. Every table that names one follows by its foreign key. */
export const deleteUser = ({ db }, userId) =>
  db.run(
    `with gone as (delete from users where id = $1 returning email)
     delete from magic_links where email in (select email from gone)`,
    [userId],
  );
