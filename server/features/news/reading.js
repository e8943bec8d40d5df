import { award, withPointsLocked } from "../points/index.js";
import { getNotice } from "./feed.js";

/** Marks a notice as read and returns the points given, which only the first reading earns. */
export async function markRead(ctx, userId, id) {
  const { read, point_award } = await getNotice(ctx, userId, id);
  if (read) return 0;
  return withPointsLocked(ctx, userId, async (ctx) => {
    await ctx.db.run(
      "insert into notice_reads (user_id, notice_id) values ($1, $2) on conflict do nothing",
      [userId, id],
    );
    return award(ctx, { userId, source: "news_read", ref: id, amount: point_award });
  });
}
