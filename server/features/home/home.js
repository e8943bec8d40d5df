import { batchedRead } from "../../platform/batching.js";
import { arrayOf, integer, nullable, object, string } from "../../platform/schemas.js";
import { acceptSession } from "../accounts/index.js";
import { memberTag, SESSION_AND_CARD, snapshotSchema, toSnapshot } from "../cards/index.js";
import { couponsReadySql } from "../coupons/index.js";
import { flyerSchema, latestFlyerSql, presentFlyer } from "../flyers/index.js";
import { latestNewsSql, latestNoticeSql, noticeSchema, toNotice } from "../news/index.js";
import { pointsSchema, pointsSql } from "../points/index.js";
import { myStoresSql, storeSchema } from "../stores/index.js";

export const homeSchema = object({
  card: nullable(snapshotSchema),
  // A phone fetches its member card again when either of these changes.
  link_id: nullable(string),
  member_tag: string,
  coupons_ready: integer,
  points: pointsSchema,
  my_stores: arrayOf(
    object({ store: storeSchema, flyer: nullable(flyerSchema), notice: nullable(noticeSchema) }),
  ),
  news: arrayOf(noticeSchema),
});

const [USER, NOW] = ["s.user_id", "asked.at"];

const findHome = batchedRead(
  { token_hash: "bytea" },
  `
  select ${SESSION_AND_CARD.columns}, l.id as link_id,
         ${couponsReadySql(USER, NOW)} as coupons_ready,
         ${pointsSql(USER, NOW)} as app_points,
         ${latestNewsSql(USER, NOW)} as news,
         (select coalesce(json_agg(json_build_object(
                   'store', mine,
                   'flyer', ${latestFlyerSql("mine.id", NOW)},
                   'notice', ${latestNoticeSql("mine.id", USER, NOW)}
                 ) order by mine.brand_position, mine.position), '[]')
            from (${myStoresSql(USER)}) mine) as my_stores
    from ${SESSION_AND_CARD.tables}
   where s.token_hash = asked.token_hash`,
);

/** The session and everything on Home, in one statement. */
export async function readHome(ctx, tokenHash) {
  const row = await acceptSession(ctx, await findHome(ctx, { token_hash: tokenHash }));
  return {
    card: row.link_id && toSnapshot(row, ctx.clock.now()),
    link_id: row.link_id,
    member_tag: memberTag(ctx.config),
    coupons_ready: row.coupons_ready,
    points: row.app_points,
    my_stores: row.my_stores.map(({ store, flyer, notice }) => ({
      store,
      flyer: presentFlyer(flyer),
      notice: toNotice(notice),
    })),
    news: row.news.map(toNotice),
  };
}
