import { inJapan } from "../../platform/clock.js";
import { defineRefusals } from "../../platform/errors.js";

const unlockTime = (until) => inJapan(until).toFormat("HH:mm");

export const refuseCard = defineRefusals({
  wrong_card_or_pin: {
    status: 422,
    en: ({ attempts_left: left }) =>
      `The number or PIN is not right. ${left} ${left === 1 ? "try" : "tries"} left.`,
    ja: ({ attempts_left: left }) => `カード番号またはPINが違います。あと${left}回入力できます。`,
  },
  locked: {
    status: 423,
    en: ({ lock_until }) => `Too many wrong tries. You can try again at ${unlockTime(lock_until)}.`,
    ja: ({ lock_until }) =>
      `入力の誤りが続いたため、ロックしました。${unlockTime(lock_until)}からもう一度お試しいただけます。`,
  },
  held: {
    status: 423,
    en: "Registration is on hold after many wrong tries. Ask customer support to release it.",
    ja: "入力の誤りが多いため、登録を停止しています。解除はサポート窓口へご依頼ください。",
  },
  card_in_use: {
    status: 409,
    en: "This card is registered to another account. Unlink it there, or ask customer support.",
    ja: "このカードは別のアカウントに登録されています。そちらで登録を解除するか、サポート窓口へお問い合わせください。",
  },
  already_linked: {
    status: 409,
    en: "Your account already has a card. Unlink it in Settings to register another.",
    ja: "このアカウントには別のカードが登録されています。設定で登録を解除してからお試しください。",
  },
  card_frozen: {
    status: 422,
    en: "This card is frozen, so it cannot be registered. Please ask customer support.",
    ja: "このカードは利用停止中のため登録できません。サポート窓口へお問い合わせください。",
  },
  card_replaced: {
    status: 409,
    en: "This card has been replaced, so it stays frozen.",
    ja: "このカードは再発行済みのため、利用停止を解除できません。",
  },
});
