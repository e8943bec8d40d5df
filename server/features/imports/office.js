import { brandOptions, field, PREFECTURE_OPTIONS, say, yen } from "../../office/index.js";
import { maskCardNumber } from "../ledger/index.js";
import { importSection } from "./import-pages.js";

const BRAND = say("Brand", "ブランド");
const PREFECTURE = say("Prefecture", "都道府県");
const FILL_IN = {
  optional: true,
  width: "half",
  hint: say("For rows that name none.", "ファイルに指定のない行に使われます。"),
};

const stores = importSection({
  kind: "stores",
  title: say("Import stores", "店舗の取り込み"),
  order: 33,
  role: "content",
  about: say(
    "Needed: name, address, lat, lng. Optional: id, brand, prefecture, city, hours, code_pay_accepted. A store with the same id, or the same brand, name and address, is updated.",
    "必須の列: 店舗名、住所、緯度、経度。任意の列: 店舗コード、ブランド、都道府県、市区町村、営業時間、コード決済。店舗コード、またはブランド・店舗名・住所が同じ店舗は更新されます。",
  ),
  fillIns: async (ctx) => ({
    brand: field.select(BRAND, {
      ...FILL_IN,
      options: await brandOptions(ctx),
    }),
    prefecture: field.select(PREFECTURE, { ...FILL_IN, options: PREFECTURE_OPTIONS }),
  }),
  sampleColumns: [
    { label: BRAND, value: (store) => store.brand_id },
    { label: say("Name", "店舗名"), value: (store) => store.name },
    { label: PREFECTURE, value: (store) => new Map(PREFECTURE_OPTIONS).get(store.prefecture_code) },
    { label: say("City", "市区町村"), value: (store) => store.city },
    { label: say("Address", "住所"), value: (store) => store.address },
    { label: say("Hours", "営業時間"), value: (store) => store.hours },
    { label: say("Code payment", "コード決済"), value: (store) => store.code_pay_accepted },
  ],
});

// For admins alone, since an opening balance is money.
const cards = importSection({
  kind: "cards",
  title: say("Import cards", "カードの取り込み"),
  order: 85,
  about: say(
    "Columns: card_number, pin, stripe_code, balance_yen, points. Keep card numbers as text. A card that is already known takes the file's PIN and stripe code, and keeps its balance, points and frozen state.",
    "列: カード番号、PIN、磁気コード、残高、ポイント。カード番号は文字列として保存してください。登録済みのカードは PIN と磁気コードのみ更新され、残高・ポイント・利用停止の状態は変わりません。",
  ),
  sampleColumns: [
    { label: say("Card", "カード"), value: (card) => maskCardNumber(card.card_number) },
    { label: say("Balance", "残高"), value: (card) => yen(card.balance_yen), numeric: true },
    { label: say("Points", "ポイント"), value: (card) => card.points, numeric: true },
  ],
});

export default [stores, cards];
