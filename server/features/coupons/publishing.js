import { randomUUID } from "node:crypto";
import { inTransaction } from "../../platform/database.js";
import { found } from "../../platform/errors.js";
import { filledIn, instantIn, invalidField } from "../../platform/fields.js";
import { randomDigits } from "../../platform/keys.js";
import { cancelBroadcast, queueBroadcast } from "../push/index.js";

const FIELDS = `title, discount_text, conditions, valid_from, valid_to, brand_ids, promotion_code,
  point_cost, push`;
const GIVEN = `select ${FIELDS} from json_populate_record(null::coupons, $1)`;

async function checked({ db }, input) {
  const coupon = {
    title: filledIn(input, "title"),
    discount_text: filledIn(input, "discount_text"),
    conditions: input.conditions?.trim() ?? "",
    valid_from: instantIn(input, "valid_from"),
    valid_to: instantIn(input, "valid_to"),
    brand_ids: [...new Set(input.brand_ids)],
    promotion_code: input.promotion_code?.trim() || randomDigits(12),
    point_cost: input.point_cost ?? null,
    push: input.push ?? false,
  };
  if (coupon.valid_to <= coupon.valid_from)
    throw invalidField("valid_to", "must be after valid_from");
  const unknown = await db.one("select unnest($1::text[]) as id except select id from brands", [
    coupon.brand_ids,
  ]);
  if (unknown)
    throw invalidField("brand_ids", `must name brands that exist, which "${unknown.id}" is not`);
  return coupon;
}

/** Keeps the coupon's push, which goes when it becomes valid, in step with the coupon. */
async function announce(ctx, coupon) {
  const now = ctx.clock.now();
  const broadcast = { kind: "coupon", ref: coupon.id };
  if (coupon.push && !coupon.withdrawn_at && coupon.valid_to > now) {
    await queueBroadcast(ctx, {
      ...broadcast,
      sendAt: new Date(Math.max(now, coupon.valid_from)),
      title: coupon.title,
      body: coupon.discount_text,
      data: { coupon_id: coupon.id, ...(coupon.point_cost && { is_reward: true }) },
    });
  } else {
    await cancelBroadcast(ctx, broadcast);
  }
  return coupon;
}

export const findCoupon = ({ db }, id) => db.one("select * from coupons where id = $1", [id]);

/** `input` follows `couponInputSchema`. A missing `id` or promotion code is invented. */
export const createCoupon = (ctx, input) =>
  inTransaction(ctx, async (ctx) => {
    const coupon = await ctx.db.one(
      `insert into coupons (${FIELDS}, created_at, id)
       select *, $2::timestamptz, $3::uuid from (${GIVEN}) given returning *`,
      [JSON.stringify(await checked(ctx, input)), ctx.clock.now(), input.id ?? randomUUID()],
    );
    return announce(ctx, coupon);
  });

/** Changes the fields that are given. */
export const updateCoupon = (ctx, id, changes) =>
  inTransaction(ctx, async (ctx) => {
    const before = found(
      await ctx.db.one("select * from coupons where id = $1 for no key update", [id]),
    );
    const wanted = await checked(ctx, { ...before, ...changes });
    // Members may hold it already, on the terms of its kind.
    if (Boolean(wanted.point_cost) !== Boolean(before.point_cost)) {
      throw invalidField(
        "point_cost",
        before.point_cost ? "must stay on a reward" : "must stay empty on a coupon",
      );
    }
    const coupon = await ctx.db.one(
      `update coupons set (${FIELDS}) = (${GIVEN}) where id = $2 returning *`,
      [JSON.stringify(wanted), id],
    );
    return announce(ctx, coupon);
  });

/** A coupon stops working at once. A reward goes off sale, and those who bought it keep it. */
export const withdrawCoupon = (ctx, id) =>
  inTransaction(ctx, async (ctx) => {
    const coupon = await ctx.db.one(
      "update coupons set withdrawn_at = coalesce(withdrawn_at, $2) where id = $1 returning *",
      [id, ctx.clock.now()],
    );
    return announce(ctx, found(coupon));
  });
