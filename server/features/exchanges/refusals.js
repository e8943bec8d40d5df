import { inJapan } from "../../platform/clock.js";
import { defineRefusals } from "../../platform/errors.js";

const timeIn = (locale, format, instant) => inJapan(instant).toFormat(format, { locale });

export const refuseExchange = defineRefusals({
  below_minimum: {
    status: 422,
    en: ({ minimum }) => `The smallest exchange is ${minimum} app points.`,
    ja: ({ minimum }) => `交換は${minimum}アプリポイントから承ります。`,
  },
  insufficient_points: {
    status: 422,
    en: ({ balance }) => `Not enough app points. You have ${balance.toLocaleString("en")}.`,
    ja: ({ balance }) => `アプリポイントが足りません（残り${balance.toLocaleString("en")}）。`,
  },
  rate_changed: {
    status: 422,
    en: ({ exchange_rate }) => `Your rate is now ${exchange_rate}, so nothing was exchanged.`,
    ja: ({ exchange_rate }) => `交換レートが${exchange_rate}に変わったため、交換していません。`,
  },
  price_changed: {
    status: 422,
    en: ({ point_cost }) => `This now costs ${point_cost} app points, so nothing was exchanged.`,
    ja: ({ point_cost }) => `必要ポイントが${point_cost}に変わったため、交換していません。`,
  },
  exchange_too_soon: {
    status: 422,
    en: ({ available_at }) =>
      `Another account has exchanged points with this card. You can from ${timeIn("en", "d MMM y, HH:mm", available_at)}.`,
    ja: ({ available_at }) =>
      `このカードは別のアカウントで交換に使われたため、${timeIn("ja", "y年M月d日 HH:mm", available_at)}まで交換できません。`,
  },
});
