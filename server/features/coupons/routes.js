import { refuse } from "../../platform/errors.js";
import { cursor, instant, listOf, object, oneOf, uuid } from "../../platform/schemas.js";
import { activateCoupon, listCoupons } from "./member-coupons.js";
import { refuseCoupon } from "./refusals.js";
import { couponSchema, rewardSchema } from "./schemas.js";

export default async function couponRoutes(app) {
  const { ctx } = app;

  app.get(
    "/v1/coupons",
    {
      config: { access: "card" },
      schema: {
        summary: "The member's active coupons, or those used and expired",
        querystring: object({}, { tab: oneOf("active", "past"), cursor }),
        response: { 200: listOf(couponSchema) },
      },
    },
    ({ shopper, query }) => listCoupons(ctx, shopper.userId, query.tab || "active", query.cursor),
  );

  app.post(
    "/v1/coupons/:id/activate",
    {
      config: { access: "card", refusals: [refuse.not_found, refuseCoupon.coupon_not_valid] },
      schema: {
        summary: "Have the till apply a coupon",
        params: object({ id: uuid }),
        response: { 200: object({ activated_at: instant }) },
      },
    },
    ({ shopper, params }) => activateCoupon(ctx, shopper.userId, params.id),
  );

  app.get(
    "/v1/points/rewards",
    {
      schema: {
        summary: "The coupons that app points can buy",
        querystring: object({}, { cursor }),
        response: { 200: listOf(rewardSchema) },
      },
    },
    ({ shopper, query }) => listCoupons(ctx, shopper.userId, "rewards", query.cursor),
  );
}
