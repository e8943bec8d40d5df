import {
  brandOptions,
  contentSection,
  field,
  say,
  STATE,
  stateOf,
  TITLE,
} from "../../office/index.js";
import { fitsPattern } from "../../platform/paging.js";
import { createCoupon, findCoupon, updateCoupon, withdrawCoupon } from "./publishing.js";
import { couponInputSchema } from "./schemas.js";

const DISCOUNT = say("Discount", "特典内容");
const FROM = say("Valid from", "開始日時");
const TO = say("Valid until", "終了日時");
const COST = say("Price in app points", "交換に必要なアプリポイント");

const fields = async (ctx, coupon) => ({
  title: field.text(TITLE),
  discount_text: field.text(DISCOUNT, { hint: say("Such as “10% off”", "例:「10%引き」") }),
  conditions: field.paragraphs(say("Conditions", "利用条件"), { optional: true, blank: "" }),
  valid_from: field.instant(FROM, { initial: ctx.clock.now(), width: "half" }),
  valid_to: field.instant(TO, {
    earliest: !coupon && ctx.clock.now(),
    refused: say("It must end after it starts.", "開始日時より後にしてください。"),
    width: "half",
  }),
  brand_ids: field.checkboxes(say("Brands", "対象ブランド"), {
    options: await brandOptions(ctx),
    optional: true,
    hint: say("With none ticked, every brand takes it.", "選ばない場合は全ブランドで使えます。"),
  }),
  promotion_code: field.text(say("Promotion code", "販促コード"), {
    read: (typed) => typed.normalize("NFKC").trim(),
    optional: !coupon,
    hint: say(
      "Tills get this code and apply the discount. A new coupon without one is given one.",
      "レジはこのコードで値引きを適用します。追加時に空欄なら自動で発行されます。",
    ),
  }),
  // A coupon cannot become a reward, nor a reward a coupon.
  ...(coupon?.point_cost !== null && {
    point_cost: field.integer(COST, {
      optional: !coupon,
      hint: say(
        "With a price this is a reward, which members buy with app points.",
        "入力すると、アプリポイントと交換する特典になります。",
      ),
    }),
  }),
  push: field.checkbox(say("Send a push", "プッシュ通知を送る"), {
    hint: say("It goes once, when the coupon starts.", "開始日時に1回だけ送信されます。"),
  }),
});

export default contentSection({
  path: "/coupons",
  title: say("Coupons and rewards", "クーポン・特典"),
  noun: say("a coupon", "クーポン"),
  order: 14,
  columns: ({ clock }) => [
    { label: TITLE, value: (row) => row.title },
    { label: DISCOUNT, value: (row) => row.discount_text },
    { label: FROM, value: (row) => row.valid_from },
    { label: TO, value: (row) => row.valid_to },
    {
      label: say("Price in points", "必要ポイント"),
      value: (row) => row.point_cost,
      numeric: true,
    },
    {
      label: STATE,
      value: ({ withdrawn_at: withdrawn, valid_from: from, valid_to: to }) =>
        stateOf(clock.now(), { withdrawn, from, to }),
    },
  ],
  rows: ({ db }, { pattern, limit, offset }) =>
    db.rows(
      `select * from coupons
        where ${fitsPattern("title, discount_text, promotion_code")}
        order by created_at desc, id limit $2 offset $3`,
      [pattern, limit, offset],
    ),
  schema: couponInputSchema,
  fields,
  async find(ctx, id) {
    const coupon = await findCoupon(ctx, id);
    return coupon && { ...coupon, withdrawn: coupon.withdrawn_at !== null };
  },
  create: createCoupon,
  update: (ctx, { id }, values) => updateCoupon(ctx, id, values),
  withdraw: withdrawCoupon,
  withdrawing: say(
    "A coupon stops working at once, even where it is activated. A reward goes off sale, and those who bought it keep it. This cannot be undone.",
    "クーポンは、「使う」を押した会員も含めてすぐに使えなくなります。特典は交換を終了し、交換済みの会員は引き続き使えます。元には戻せません。",
  ),
});
