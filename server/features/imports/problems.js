import { grouped } from "../../office/index.js";

/** Why a row cannot be imported. No wording repeats a card number, PIN or stripe code. */
const CAUSES = {
  blank: { en: "is blank", ja: "空欄です" },
  shifted: {
    en: "has more cells than the header; a value with a comma needs quotation marks",
    ja: "見出しよりセルが多い行です。カンマを含む値は引用符で囲んでください",
  },
  conflict: {
    en: (row) => `is the same record as row ${row}, with different values`,
    ja: (row) => `${row}行目と同じ対象ですが、内容が異なります`,
  },
  too_long: {
    en: (most) => `is longer than ${most} characters`,
    ja: (most) => `${most}文字を超えています`,
  },
  garbled: { en: "holds unreadable characters", ja: "読み取れない文字を含んでいます" },
  rounded: {
    en: "was rounded or put in scientific notation by a spreadsheet; export it again as text",
    ja: "表計算ソフトで丸められたか、指数表記になっています。文字列として出力し直してください",
  },
  digits: {
    en: (count) =>
      `must have exactly ${count} digits; a spreadsheet may have dropped leading zeros`,
    ja: (count) => `${count}桁の数字ではありません。先頭の0が消えていないか確認してください`,
  },
  stripe_code: {
    en: "must be 4 to 64 printable ASCII characters",
    ja: "4〜64文字の半角英数字・記号で入力してください",
  },
  whole_number: {
    en: (most) => `must be a whole number from 0 to ${grouped(most)}`,
    ja: (most) => `0〜${grouped(most)}の整数で入力してください`,
  },
  degrees: {
    en: "must be in decimal degrees, such as 35.681",
    ja: "35.681 のような十進の度で入力してください",
  },
  swapped: { en: "latitude and longitude are swapped", ja: "緯度と経度が逆になっています" },
  outside_japan: { en: "the coordinates are outside Japan", ja: "座標が日本の範囲外です" },
  unknown_brand: {
    en: (name) => `"${name}" is not a brand; add it in the back office first`,
    ja: (name) => `「${name}」というブランドはありません。先に管理画面で追加してください`,
  },
  no_prefecture: {
    en: "is not given, and the address does not start with one; choose one for the whole file",
    ja: "指定がなく、住所も都道府県名で始まっていません。アップロード時に都道府県を選んでください",
  },
  unknown_prefecture: {
    en: (name) => `"${name}" is not a prefecture's name or code (1 to 47)`,
    ja: (name) => `「${name}」は都道府県名でもコード（1〜47）でもありません`,
  },
  yes_or_no: { en: "must be yes or no", ja: "「可」か「不可」で入力してください" },
};

/** Thrown while reading a row. It is no Error, since a bad file may throw a million of them. */
export class Problem {
  constructor(column, cause, detail) {
    Object.assign(this, { column, cause, detail });
  }
}

const JAPANESE_HEADINGS = {
  id: "店舗コード",
  brand: "ブランド",
  name: "店舗名",
  prefecture: "都道府県",
  city: "市区町村",
  address: "住所",
  lat: "緯度",
  lng: "経度",
  hours: "営業時間",
  code_pay_accepted: "コード決済",
  card_number: "カード番号",
  pin: "PIN",
  stripe_code: "磁気コード",
  balance_yen: "残高",
  points: "ポイント",
};

export const headingOf = (column, language) =>
  language === "ja" ? JAPANESE_HEADINGS[column] : column;

export function describeProblem({ column, cause, detail }, language) {
  const wording = CAUSES[cause][language];
  const sentence = typeof wording === "function" ? wording(detail) : wording;
  return column ? `${headingOf(column, language)}: ${sentence}` : sentence;
}
