import { inLanguage } from "./inLanguage";

export default inLanguage({
  en: {
    showAtTill: "Show this at the till",
    barcode: "Member barcode",
    number: (spoken) => `Card number ${spoken}`,
    couponsReady: "Coupons ready",
    outOfDate: (time) => `Figures from ${time} may be out of date.`,
    offline: "Offline. The card still works.",
    frozen: (contact) => `This card is frozen. Contact ${contact ?? "a store's service counter"}.`,
  },
  ja: {
    showAtTill: "レジでご提示ください",
    barcode: "会員バーコード",
    number: (spoken) => `カード番号 ${spoken}`,
    couponsReady: "セット済みクーポン",
    outOfDate: (time) => `${time}時点の情報のため、最新でない可能性があります。`,
    offline: "オフラインでも会員証は使えます。",
    frozen: (contact) =>
      `このカードは利用停止中です。${contact ?? "店舗のサービスカウンター"}までお問い合わせください。`,
  },
});
