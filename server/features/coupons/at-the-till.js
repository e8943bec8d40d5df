import { inTransaction } from "../../platform/database.js";
import { refuseCoupon } from "./refusals.js";

/** A SQL expression for how many coupons a member has ready, at any brand. Both arguments are SQL. */
export const couponsReadySql = (userId, now) =>
  `(select count(*) from ready_coupons(${userId}, ${now}))`;

const READY_HERE = `card_links l, ready_coupons(l.user_id, $3) c
  where l.card_id = $1 and (c.brand_ids = '{}' or $2 = any (c.brand_ids))`;

/** The coupons that the card's holder has activated and not used, and that this brand takes now. */
export const readyCoupons = ({ db, clock }, { cardId, brandId }) =>
  db.rows(
    `select c.id, c.promotion_code, c.discount_text from ${READY_HERE} order by c.valid_to, c.id`,
    [cardId, brandId, clock.now()],
  );

/** Marks all the coupons used, or else none and refuses with `coupon_not_valid`. */
export async function useCoupons(ctx, { cardId, brandId, couponIds, saleId }) {
  const ids = [...new Set(couponIds)];
  if (ids.length === 0) return;
  await inTransaction(ctx, async ({ db, clock }) => {
    const now = clock.now();
    const unused = await db.rows(
      `select user_id from member_coupons
        where used_at is null and coupon_id::text = any ($4)
          and (user_id, coupon_id) in (select l.user_id, c.id from ${READY_HERE})
        order by coupon_id for no key update`,
      [cardId, brandId, now, ids],
    );
    if (unused.length < ids.length) throw refuseCoupon.coupon_not_valid();
    await db.run(
      `update member_coupons set used_at = $3, sale_id = $4
        where user_id = $1 and coupon_id = any ($2)`,
      [unused[0].user_id, ids, now, saleId],
    );
  });
}

/** Gives back the coupons of a sale that was cancelled. */
export const restoreCoupons = ({ db }, saleId) =>
  db.run("update member_coupons set used_at = null, sale_id = null where sale_id = $1", [saleId]);
