import { describeChanges, field, formPage, note, say } from "../../office/index.js";
import { awardAmounts, listRankRules, updateAwardAmounts, updateRankRules } from "./rules.js";
import { awardSchema, rankRuleSchema, RANKS } from "./schemas.js";

const RANK_NAMES = {
  regular: say("Regular", "レギュラー"),
  bronze: say("Bronze", "ブロンズ"),
  silver: say("Silver", "シルバー"),
  gold: say("Gold", "ゴールド"),
  platinum: say("Platinum", "プラチナ"),
};

const RULE_PARTS = {
  min_points_3m: [
    field.integer,
    say("points in 90 days", "90日間のポイント"),
    say(
      "Regular starts at 0, and each rank must need more than the one before it.",
      "レギュラーは0、ほかのランクは1つ下のランクより大きい値にしてください。",
    ),
  ],
  exchange_rate: [
    field.decimal,
    say("exchange rate", "交換レート"),
    say("Use at most four decimal places.", "小数点以下は4桁までです。"),
  ],
  rankup_bonus: [field.integer, say("rank-up bonus", "昇格ボーナス")],
};
const PARTS = Object.keys(RULE_PARTS);

const fieldsOf = (rank) =>
  Object.entries(RULE_PARTS).map(([part, [kind, label, refused]]) => {
    const name = RANK_NAMES[rank];
    const schema = rankRuleSchema.properties[part];
    const both = say(`${name.en}: ${label.en}`, `${name.ja}：${label.ja}`);
    return [`${rank}_${part}`, kind(both, { schema, refused, width: "third" })];
  });

const awardField = (label) => field.integer(label, { schema: awardSchema, width: "half" });

const fields = {
  ...Object.fromEntries(RANKS.flatMap(fieldsOf)),
  my_store: awardField(say("Points for saving a store", "マイ店舗登録のポイント")),
  referral: awardField(say("Points for referring a friend", "友だち紹介のポイント")),
};

async function load(ctx) {
  const rules = (await listRankRules(ctx)).flatMap((rule) =>
    PARTS.map((part) => [`${rule.rank}_${part}`, rule[part]]),
  );
  return { ...Object.fromEntries(rules), ...(await awardAmounts(ctx)) };
}

async function submit(ctx, values, about) {
  const ruleOf = (rank) =>
    Object.fromEntries(PARTS.map((part) => [part, values[`${rank}_${part}`]]));
  try {
    await updateRankRules(ctx, Object.fromEntries(RANKS.map((rank) => [rank, ruleOf(rank)])));
  } catch (error) {
    if (error.details?.rank) error.details.field = `${error.details.rank}_${error.details.field}`;
    throw error;
  }
  await updateAwardAmounts(ctx, values);
  return { detail: describeChanges(about, values) };
}

const above = () => [
  note(
    say(
      "A rank is held by earning its points within 90 days. Its rate is the loyalty points given for one app point. Changes apply at once.",
      "ランクは直近90日間の獲得ポイントで決まります。交換レートは、1アプリポイントと交換できるカードのポイント数です。変更はすぐに反映されます。",
    ),
  ),
];

const title = say("Ranks and points", "ランクとポイント");

export default {
  path: "/ranks",
  title,
  order: 34,
  role: "content",
  pages: { "/": formPage({ title, above, load, fields, submit }) },
};
