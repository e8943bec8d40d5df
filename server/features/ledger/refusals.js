import { defineRefusals } from "../../platform/errors.js";

const yen = (amount) => `¥${amount.toLocaleString("en")}`;

export const refuseMoney = defineRefusals({
  card_unknown: {
    status: 422,
    en: "This card is not recognised.",
    ja: "このカードは確認できません。",
  },
  card_frozen: {
    status: 422,
    en: "This card is frozen. Please contact support.",
    ja: "このカードは利用停止中です。サポート窓口にお問い合わせください。",
  },
  insufficient_balance: {
    status: 422,
    en: ({ balance_yen }) => `The balance is not enough. It is ${yen(balance_yen)}.`,
    ja: ({ balance_yen }) => `残高が不足しています。現在の残高は${yen(balance_yen)}です。`,
  },
  over_limit: {
    status: 422,
    en: ({ allowed_yen }) =>
      `That is over the limit. At most ${yen(allowed_yen)} can be added now.`,
    ja: ({ allowed_yen }) => `チャージの上限を超えています。今回は${yen(allowed_yen)}までです。`,
  },
  over_refund: {
    status: 422,
    en: ({ refundable_yen }) => `Only ${yen(refundable_yen)} of this payment is left to refund.`,
    ja: ({ refundable_yen }) => `このお支払いで返金できるのは残り${yen(refundable_yen)}です。`,
  },
});
