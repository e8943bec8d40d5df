import { DAY, japanDate } from "../../platform/clock.js";
import { PAGE_SIZE, readCursor, toPage } from "../../platform/paging.js";
import { IS_CANCELLED } from "./broadcasts.js";

const KEPT_FOR = 14 * DAY;
const PURGE_BATCH = 10_000;

async function listPushes({ db, clock }, condition, userId, cursor) {
  const today = japanDate(clock.now());
  const [beforeId] = readCursor(cursor, ["integer"]);
  const rows = await db.rows(
    `select id, user_id, kind, title, body, data, created_at, sent_at from pushes p
      where ${condition} and id < $2 order by id desc limit ${PAGE_SIZE + 1}`,
    [userId, beforeId ?? Number.MAX_SAFE_INTEGER],
  );
  return toPage(
    rows,
    ({ id }) => [id],
    (push) => ({ ...push, id: String(push.id), is_today: japanDate(push.created_at) === today }),
  );
}

/** A user's pushes, newest first, whether or not the relay has taken them yet. */
export const listInbox = (ctx, userId, cursor) =>
  listPushes(ctx, `user_id = $1 and not ${IS_CANCELLED("p")}`, userId, cursor);

/** The pushes that count as sent, to one user or to anyone. */
export const listSentPushes = (ctx, userId, cursor) =>
  listPushes(ctx, "user_id = coalesce($1, user_id) and sent_at is not null", userId, cursor);

/** In ranges of ids, since asking for "the oldest" again would pass over all that had just gone. */
export async function purgePushes({ db, clock }) {
  const before = clock.after(-KEPT_FOR);
  const { first, last } = await db.one(
    `select min(id) as first, max(id) as last
       from (select id from pushes where created_at < $1 offset 0) old`,
    [before],
  );
  for (let from = first; from !== null && from <= last; from += PURGE_BATCH) {
    // A subtraction, so that the planner cannot walk the index of dates for every range.
    await db.run(
      "delete from pushes where id >= $1 and id < $2 and $3::timestamptz - created_at > interval '0'",
      [from, from + PURGE_BATCH, before],
    );
  }
}
