import { found } from "../../platform/errors.js";
import { PAGE_SIZE, readCursor, toPage } from "../../platform/paging.js";
import { refuseCoupon } from "./refusals.js";

// Each statement here takes the user as $1 and the time as $2.
const WITH_MEMBER = "coupons c left join member_coupons m on m.coupon_id = c.id and m.user_id = $1";
const IS_IN_DATE = "$2 between c.valid_from and c.valid_to";
const IS_THEIRS = "(m.bought or (c.point_cost is null and c.withdrawn_at is null))";
const IS_FOR_SALE = `c.point_cost is not null and c.withdrawn_at is null and ${IS_IN_DATE}`;

const LISTS = {
  active: { where: `${IS_THEIRS} and ${IS_IN_DATE} and m.used_at is null`, by: "c.valid_to" },
  past: {
    where: `(m.used_at is not null or (${IS_THEIRS} and c.valid_to < $2))`,
    by: "coalesce(m.used_at, c.valid_to)",
    isNewestFirst: true,
  },
  rewards: { where: IS_FOR_SALE, by: "c.valid_to" },
};

/** `list` is "active" or "rewards", which end soonest first, or "past", latest first. */
export async function listCoupons({ db, clock }, userId, list, cursor) {
  const { where, by, isNewestFirst } = LISTS[list];
  const [beyond, direction] = isNewestFirst ? ["<", "desc"] : [">", "asc"];
  const coupons = await db.rows(
    `select c.*, m.activated_at, m.used_at, coalesce(m.bought, false) as owned, ${by} as sorted_at,
            array(select name from brands where id = any (c.brand_ids) order by position) as brand_names
       from ${WITH_MEMBER}
      where ${where} and ($3::timestamptz is null or (${by}, c.id) ${beyond} ($3, $4::uuid))
      order by sorted_at ${direction}, c.id ${direction} limit ${PAGE_SIZE + 1}`,
    [userId, clock.now(), ...readCursor(cursor, ["instant", "uuid"])],
  );
  return toPage(coupons, (coupon) => [coupon.sorted_at, coupon.id]);
}

const standingOf = async ({ db, clock }, userId, couponId) =>
  found(
    await db.one(
      `select c.point_cost, m.activated_at, m.bought,
              ${IS_THEIRS} and ${IS_IN_DATE} as is_usable, ${IS_FOR_SALE} as is_for_sale
         from ${WITH_MEMBER} where c.id = $3`,
      [userId, clock.now(), couponId],
    ),
  );

/** Returns `{activated_at}`, which is the first activation's on a repeat. */
export async function activateCoupon(ctx, userId, couponId) {
  const { activated_at, is_usable } = await standingOf(ctx, userId, couponId);
  if (activated_at) return { activated_at };
  if (!is_usable) throw refuseCoupon.coupon_not_valid();
  return found(
    await ctx.db.one(
      `insert into member_coupons as m (user_id, activated_at, coupon_id)
       select id, $2, $3 from users where id = $1 for key share
       on conflict (user_id, coupon_id) do update set activated_at = coalesce(m.activated_at, $2)
       returning activated_at`,
      [userId, ctx.clock.now(), couponId],
    ),
  );
}

/** Gives a member a reward and returns its price, which the caller takes in the same transaction. */
export async function grantReward(ctx, userId, couponId) {
  const { point_cost, bought, is_for_sale } = await standingOf(ctx, userId, couponId);
  if (bought) throw refuseCoupon.reward_owned();
  if (!is_for_sale) throw refuseCoupon.coupon_not_valid();
  await ctx.db.run(
    "insert into member_coupons (user_id, coupon_id, bought) values ($1, $2, true)",
    [userId, couponId],
  );
  return point_cost;
}
