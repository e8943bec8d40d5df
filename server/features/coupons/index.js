export * from "./at-the-till.js";
export { grantReward } from "./member-coupons.js";
export * from "./publishing.js";
export { refuseCoupon } from "./refusals.js";
export { couponInputSchema, readyCouponSchema } from "./schemas.js";
