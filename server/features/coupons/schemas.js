import {
  arrayOf,
  between,
  boolean,
  instant,
  integer,
  nullable,
  object,
  string,
  text,
  uuid,
} from "../../platform/schemas.js";

const shown = {
  id: uuid,
  title: string,
  discount_text: string,
  conditions: string,
  valid_from: instant,
  valid_to: instant,
  brand_ids: arrayOf(string),
  brand_names: arrayOf(string),
  point_cost: nullable(integer),
};

export const couponSchema = object({
  ...shown,
  activated_at: nullable(instant),
  used_at: nullable(instant),
});

export const rewardSchema = object({ ...shown, owned: boolean });

export const readyCouponSchema = object({
  id: uuid,
  promotion_code: string,
  discount_text: string,
});

/** No `brand_ids` means every brand. With a `point_cost`, the coupon is a reward. */
export const couponInputSchema = object(
  { title: text(1, 200), discount_text: text(1, 200), valid_from: instant, valid_to: instant },
  {
    conditions: text(0, 2000),
    brand_ids: arrayOf(text(1, 64), { maxItems: 100 }),
    promotion_code: nullable(text(0, 64)),
    point_cost: nullable(between(1, 10_000_000)),
    push: boolean,
  },
);
