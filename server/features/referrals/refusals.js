import { defineRefusals } from "../../platform/errors.js";

export const refuseReferral = defineRefusals({
  self_referral: {
    status: 422,
    en: "That is your own code. Enter the one that your friend sent you.",
    ja: "ご自身のコードは使えません。お友だちから届いたコードを入力してください。",
  },
  unknown_referral_code: {
    status: 422,
    en: "We could not find that code. Check its 8 characters with your friend.",
    ja: "紹介コードが見つかりません。8文字のコードをお友だちにご確認ください。",
  },
  referral_too_late: {
    status: 422,
    en: "A friend's code can be entered only once, before you register your first card.",
    ja: "紹介コードを入力できるのは、初めてカードを登録する前の1回だけです。",
  },
});
