import { found } from "../../platform/errors.js";
import { pictureUrl } from "../../platform/files.js";
import { PAGE_SIZE, readCursor, toPage } from "../../platform/paging.js";

const ON_HOME = 3;
const ON_STORE_PAGE = 20;
const NEWEST_FIRST = "order by n.published_at desc, n.id desc";

// The arguments of these fragments are SQL, and `n` is a notice.
const isOut = (now) => `not n.withdrawn and n.published_at <= ${now}`;

const newest = (which, now, limit) =>
  `select * from notices n where ${which} and ${isOut(now)} ${NEWEST_FIRST} limit ${limit}`;

// The lookups are for one row each, which the planner cannot turn into a scan of a whole table.
const shownTo = (userId, notices) => `
  select n.id, n.store_id, n.title, n.body, n.picture_id, n.image_url, n.published_at, n.point_award,
         (select ns.name from stores ns where ns.id = n.store_id) as store_name,
         (select true from notice_reads nr where nr.user_id = ${userId} and nr.notice_id = n.id)
           is not null as read
    from (${notices}) n`;

/** Presents a row of this file's queries, or its JSON. Null stays null. */
export const toNotice = (row) =>
  row && {
    ...row,
    image_url: pictureUrl(row.picture_id) ?? row.image_url,
    published_at: new Date(row.published_at),
  };

/** A SQL expression for the group's latest news: a JSON array, each for `toNotice`. */
export const latestNewsSql = (userId, now) => `(
  select coalesce(json_agg(n ${NEWEST_FIRST}), '[]')
    from (${shownTo(userId, newest("n.store_id is null", now, ON_HOME))}) n)`;

/** A SQL expression for a store's latest notice: JSON for `toNotice`, or null. */
export const latestNoticeSql = (storeId, userId, now) => `(
  select to_json(n) from (${shownTo(userId, newest(`n.store_id = ${storeId}`, now, 1))}) n)`;

/** A store's newest notices. `userId` says whose `read` they carry. */
export async function storeNotices({ db, clock }, storeId, userId = null) {
  const notices = await db.rows(
    `${shownTo("$1", newest("n.store_id = $3", "$2", ON_STORE_PAGE))} ${NEWEST_FIRST}`,
    [userId, clock.now(), storeId],
  );
  return notices.map(toNotice);
}

const nextOf = (which) =>
  newest(
    `${which} and (n.published_at, n.id) < (coalesce($3::timestamptz, 'infinity'), $4::uuid)`,
    "$2",
    PAGE_SIZE + 1,
  );

const FEED = `${shownTo(
  "$1",
  `(${nextOf("n.store_id is null")})
   union all
   select own.* from visible_my_stores m, lateral (${nextOf("n.store_id = m.store_id")}) own
    where m.user_id = $1`,
)} ${NEWEST_FIRST} limit ${PAGE_SIZE + 1}`;

/** The group's news, with the notices of the member's own stores. */
export async function listNews({ db, clock }, userId, { cursor }) {
  const after = readCursor(cursor, ["instant", "uuid"]);
  const notices = await db.rows(FEED, [userId, clock.now(), ...after]);
  return toPage(notices, (notice) => [notice.published_at, notice.id], toNotice);
}

export async function getNotice({ db, clock }, userId, id) {
  const which = `n.id = $3
    and (n.store_id is null or exists (select from listed_stores s where s.id = n.store_id))`;
  const notice = await db.one(shownTo("$1", newest(which, "$2", 1)), [userId, clock.now(), id]);
  return toNotice(found(notice));
}
