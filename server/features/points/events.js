import { inTransaction } from "../../platform/database.js";
import { refuse } from "../../platform/errors.js";
import { PAGE_SIZE, readCursor, toPage } from "../../platform/paging.js";

/**
 * Gives points once per `source` and `ref`, recomputes the rank and pays any bonus.
 * Returns the points given, without the bonus: 0 on a repeat.
 */
export async function award({ db, clock }, { userId, source, ref, amount }) {
  const { given } = await db.one("select award_points($1, $2, $3, $4, $5) as given", [
    userId,
    source,
    ref,
    amount,
    clock.now(),
  ]);
  return given;
}

/** Runs `work(ctx)` in a transaction during which nothing else changes the member's points. */
export const withPointsLocked = (ctx, userId, work) =>
  inTransaction(ctx, async (ctx) => {
    const { is_locked } = await ctx.db.one("select lock_point_account($1) as is_locked", [userId]);
    if (!is_locked) throw refuse.unauthorized();
    return work(ctx);
  });

async function postEvent({ db }, userId, { source, ref, amount, at }) {
  const { balance } = await db.one("select post_point_event($1, $2, $3, $4, $5) as balance", [
    userId,
    source,
    ref,
    amount,
    at,
  ]);
  return balance;
}

/** Takes points for an exchange, inside `withPointsLocked`, and returns the new balance. */
export const spendPoints = (ctx, { userId, ref, points }) =>
  postEvent(ctx, userId, { source: "exchange", ref, amount: -points, at: ctx.clock.now() });

/** Records past `{source, ref, amount, at}` events, which set the rank and pay no bonus. */
export const recordPointHistory = (ctx, userId, events) =>
  withPointsLocked(ctx, userId, async (ctx) => {
    const earned = events.filter(({ amount }) => amount > 0);
    const spent = events.filter(({ amount }) => amount < 0);
    for (const event of [...earned, ...spent]) await postEvent(ctx, userId, event);
    // No rank lies above the top one, so none is paid.
    await ctx.db.run("select settle_rank($1, 'platinum', $2)", [userId, ctx.clock.now()]);
  });

export async function listPointEvents({ db }, userId, cursor) {
  const [before, serial] = readCursor(cursor, ["instant", "integer"]);
  const events = await db.rows(
    `select * from point_events
      where user_id = $1
        and (created_at, serial) < (coalesce($2::timestamptz, 'infinity'), coalesce($3::bigint, 0))
      order by created_at desc, serial desc limit ${PAGE_SIZE + 1}`,
    [userId, before, serial],
  );
  return toPage(events, (event) => [event.created_at, event.serial]);
}
