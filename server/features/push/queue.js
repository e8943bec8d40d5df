import { holdingLock } from "../../platform/database.js";

const BATCH = 2000;

/** The setting that governs each kind of push. */
export const WANTS_PUSH = (user, kind) => `case ${kind} when 'flyer' then ${user}.notify_flyers
  when 'news' then ${user}.notify_news else ${user}.notify_coupons end`;

/** Runs `work` on one connection, while no other instance runs work of that name. */
export const inTurn = (ctx, name, work) => holdingLock(ctx.db, name, (db) => work({ ...ctx, db }));

// Locking the user's row makes an account that is being deleted drop out, not fail the batch.
const INSERT = `
  insert into pushes
    (user_id, kind, ref, title, body, data, created_at, expires_at, next_attempt_at, sent_at)
  select u.id, $2, $3, p.title, p.body, p.data, $4, $5,
         case when u.goes_out then $4::timestamptz end,
         case when not u.goes_out then $4::timestamptz end
    from json_to_recordset($1) as p (user_id uuid, title text, body text, data jsonb),
         lateral (select id, $6 and push_token is not null as goes_out from users
                   where id = p.user_id and ${WANTS_PUSH("users", "$2::text")} for key share) u
      on conflict on constraint one_push_per_subject do nothing`;

/**
 * Queues one push for each row of the query `audience` (`{sql, values}`, with a `user_id` column)
 * whose toggle is on; `compose(row)` gives its `{title, body, data}`. A user gets one push per
 * `kind` and `ref`, so a run that was cut short is simply repeated. Call it inside `inTurn`.
 * Each batch commits by itself, so that no user's row stays locked for long.
 */
export async function queuePushes(ctx, { kind, ref, expiresAt, audience, compose }) {
  const { db, clock, config } = ctx;
  await db.run(`declare audience cursor with hold for ${audience.sql}`, audience.values);
  try {
    for (;;) {
      const rows = await db.rows(`fetch ${BATCH} from audience`);
      if (rows.length === 0) return;
      const pushes = JSON.stringify(rows.map((row) => ({ user_id: row.user_id, ...compose(row) })));
      const hasRelay = Boolean(config.PUSH_RELAY_URL);
      await db.run(INSERT, [pushes, kind, ref, clock.now(), expiresAt, hasRelay]);
    }
  } finally {
    await db.run("close audience");
  }
}
