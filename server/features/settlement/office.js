import {
  csvPage,
  facts,
  field,
  filter,
  heading,
  links,
  note,
  page,
  pagedTable,
  say,
  yen,
} from "../../office/index.js";
import { japanDate } from "../../platform/clock.js";
import { refuse } from "../../platform/errors.js";
import { settleDay } from "./report.js";

const DAY = say("Day", "営業日");
const OPENING = say("Opening balance outstanding", "前日末の未使用残高");
const CLOSING = say("Closing balance outstanding", "当日末の未使用残高");
const ISSUED = say("Issued on new cards", "新規カードの初期残高");
const TOTAL = say("Total", "合計");
const TYPE = say("Type", "区分");
const NAME = say("Name", "名称");

const typeOf = (seller) => (seller.store_id ? say("Store", "店舗") : say("Merchant", "加盟店"));

const AMOUNTS = [
  [say("Code payments", "コード払い"), (line) => line.code_payments],
  [say("Code refunds", "コード払い返金"), (line) => line.code_refunds],
  [say("Through the scheme", "コード払い精算額"), (line) => line.code_payments - line.code_refunds],
  [say("Plastic payments", "磁気カード払い"), (line) => line.plastic_payments],
  [say("Plastic refunds", "磁気カード返金"), (line) => line.plastic_refunds],
  [say("Top-ups", "チャージ"), (line) => line.topups],
];

const chooseDay = ({ clock }, request) =>
  filter(request, { day: field.date(DAY, { initial: japanDate(clock.now()) }) });

async function reportBlocks(ctx, request, day) {
  const { opening, issued, sellers, total, closing } = await settleDay(ctx, day);
  const isOpen = day >= japanDate(ctx.clock.now());
  return [
    isOpen &&
      note(
        say("This day is not over, so its totals may grow.", "営業日の途中のため、暫定値です。"),
      ),
    facts(
      [OPENING, yen(opening)],
      [ISSUED, yen(issued)],
      ...AMOUNTS.map(([label, amountOf]) => [label, yen(amountOf(total))]),
      [CLOSING, yen(closing)],
    ),
    links({
      label: say("Download CSV", "CSVをダウンロード"),
      href: `/office/settlement/day.csv?day=${day}`,
    }),
    heading(say("By store and scheme merchant", "店舗・加盟店別")),
    await pagedTable(request, {
      search: false,
      empty: say("No money moved on this day.", "この日の取引はありません。"),
      columns: [
        { label: NAME, value: (seller) => seller.name },
        { label: TYPE, value: typeOf },
        ...AMOUNTS.map(([label, amountOf]) => ({
          label,
          value: (seller) => yen(amountOf(seller)),
          numeric: true,
        })),
      ],
      rows: ({ limit, offset }) => sellers.slice(offset, offset + limit),
    }),
  ];
}

const report = page(async (ctx, request) => {
  const { values, block } = chooseDay(ctx, request);
  return { blocks: [block, ...(values ? await reportBlocks(ctx, request, values.day) : [])] };
});

const download = csvPage(async (ctx, request) => {
  const day = chooseDay(ctx, request).values?.day;
  if (!day) throw refuse.invalid_request({ cause: "day must be like 2027-04-01", field: "day" });
  const { opening, issued, sellers, total, closing } = await settleDay(ctx, day);
  return {
    name: `settlement-${day}`,
    columns: [
      { label: DAY, value: () => day },
      { label: TYPE, value: (line) => line.type ?? typeOf(line) },
      { label: say("Store ID", "店舗ID"), value: (line) => line.store_id },
      { label: NAME, value: (line) => line.name },
      ...AMOUNTS.map(([label, amountOf]) => ({
        label,
        value: (line) => ("topups" in line ? amountOf(line) : null),
      })),
      { label: say("Balance or its change", "未使用残高・増減"), value: (line) => line.change },
    ],
    rows: [
      ...sellers,
      { type: TOTAL, ...total },
      { type: OPENING, change: opening },
      { type: ISSUED, change: issued },
      { type: CLOSING, change: closing },
    ],
  };
});

export default {
  path: "/settlement",
  title: say("Settlement", "精算"),
  order: 81,
  pages: { "/": report, "/day.csv": download },
};
