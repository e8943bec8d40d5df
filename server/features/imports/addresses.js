import { foldText, PREFECTURES } from "../stores/index.js";

const foldName = (name) =>
  foldText(name.normalize("NFD").replace(/[\u0300-\u036f]/g, "")).replace(
    /-?(prefecture|ken|fu|to)$/,
    "",
  );

const CODES = new Map(
  PREFECTURES.flatMap(({ code, ja, en }) =>
    [ja, ja.replace(/[都府県]$/, ""), en].map((name) => [foldName(name), code]),
  ),
);

/** `{code, rest}`: the prefecture that an address starts with, if any, and what follows it. */
export function splitAddress(address) {
  const text = address.normalize("NFKC").replace(/^〒?\s*\d{3}-?\d{4}|\s/g, "");
  const start = PREFECTURES.find(({ ja }) => text.startsWith(ja));
  return { code: start?.code, rest: text.slice(start?.ja.length) };
}

/** The code for "13", "JP-13", a municipality's "131016", "東京", "東京都" or "Tokyo". */
export function prefectureCode(text) {
  const digits = /^(?:JP-?)?(\d{1,2}|\d\d(?=\d{3,4}$))(?:\d{3,4})?$/i.exec(
    text.normalize("NFKC"),
  )?.[1];
  if (digits) return PREFECTURES[Number(digits) - 1]?.code;
  return CODES.get(foldName(text)) ?? splitAddress(text).code;
}

// The first that matches wins. The named places have 市, 郡, 町 or 村 inside their names.
const MUNICIPALITIES = [
  /^(四日市|廿日市|野々市|大和郡山|蒲郡|小郡)市/,
  /^(余市|高市|[^市区\d]{1,4})郡(大町町|玉村町|\D{1,7}?[町村])/,
  /^[^市\d]{1,3}区/,
  /^\D{1,7}?市/,
  /^\D{1,6}?[町村]/,
];

/** The city, ward of Tokyo, town or village that an address names; undefined when it names none. */
export function cityOf(address) {
  const { rest } = splitAddress(address);
  return MUNICIPALITIES.map((pattern) => pattern.exec(rest)?.[0]).find(Boolean);
}
