import { refuse } from "../../platform/errors.js";
import {
  arrayOf,
  between,
  digits,
  integer,
  nullable,
  object,
  oneOf,
  string,
  text,
} from "../../platform/schemas.js";
import { readyCouponSchema } from "../coupons/index.js";

const request_id = text(1, 64);
const amount_yen = between(1, 10_000_000);
const card_token = text(1, 64);
// Whatever was scanned: what is no code of ours is refused as unknown.
const code = text(1, 256);
const card_number = digits(16);

export const lookupBody = object({}, { code, card_number });

export const paymentBody = object(
  { request_id, amount_yen },
  {
    code,
    card_number,
    stripe_code: text(1, 64),
    merchant_name: { ...text(1, 100), pattern: "\\S" },
  },
);

export const topUpBody = object({ request_id, card_token, amount_yen });

export const refundBody = object({ request_id, payment_id: text(1, 64), amount_yen });

export const saleBody = object(
  { request_id, card_token },
  {
    coupon_ids: { ...arrayOf(text(1, 64), { maxItems: 100 }), default: [] },
    points: { ...between(0, 10_000_000), default: 0 },
  },
);

export const requestParams = object({ request_id });

export const lookupReply = object({
  card_token: string,
  balance_yen: integer,
  points: integer,
  coupons: arrayOf(readyCouponSchema),
});

export const requestReply = object({
  status: oneOf("completed", "declined", "cancelled"),
  reply: nullable({ type: "object", additionalProperties: true }),
});

/** A card is named by its pay code or by all of `plasticFields`, never by both. */
export function requireOnePayer(body, plasticFields) {
  const given = plasticFields.filter((field) => field in body).length;
  if (given === (body.code ? 0 : plasticFields.length)) return;
  throw refuse.invalid_request({ cause: `give either code or ${plasticFields.join(" and ")}` });
}
