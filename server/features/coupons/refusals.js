import { defineRefusals } from "../../platform/errors.js";

export const refuseCoupon = defineRefusals({
  coupon_not_valid: {
    status: 422,
    en: "This coupon is not available now.",
    ja: "このクーポンは現在ご利用いただけません。",
  },
  reward_owned: {
    status: 422,
    en: "You have already exchanged points for this reward. Look under Coupons.",
    ja: "この特典はすでに交換済みです。クーポン一覧をご確認ください。",
  },
});
