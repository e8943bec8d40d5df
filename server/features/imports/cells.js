import { Problem } from "./problems.js";

/** A cell's text in half-width form; a problem when it is blank. */
export function narrowText(cells, column) {
  if (cells[column] == null) throw new Problem(column, "blank");
  return String(cells[column]).normalize("NFKC");
}

/** A cell's text as written, on one line; undefined when it is blank. */
export function freeText(cells, column, maxLength) {
  if (cells[column] == null) return undefined;
  const text = String(cells[column]).replace(/\s*[\r\n\t]\s*/g, " ");
  if (/[\p{Cc}\uFFFD]/u.test(text)) throw new Problem(column, "garbled");
  if ([...text].length > maxLength) throw new Problem(column, "too_long", maxLength);
  return text;
}

/** Digits as people group them, with the apostrophe that marks text in a spreadsheet. */
export const bareDigits = (text) => text.replace(/^'|[\s\p{Dash}ー]/gu, "");

export const isScientific = (text) => /^\d+([.,]\d+)?e\+\d+$|^\d+[.,]\d+e\d+$/i.test(text);

/** "12,480", "¥12,480", "１２４８０円" and "12480.00" are all 12480. Shift_JIS writes ¥ as \. */
export function wholeNumber(cells, column, most) {
  const text = narrowText(cells, column).replace(/^[¥\\]\s*|\s*(円|yen|ポイント|pts?|p)$/gi, "");
  const digits = /^(\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)(\.00?)?$/.exec(text)?.[1];
  const number = Number(digits?.replace(/\D/g, ""));
  if (!(number <= most)) throw new Problem(column, "whole_number", most);
  return number;
}

export function degrees(cells, column) {
  const text = narrowText(cells, column)
    .replace(/\s*[°度]$/, "")
    .replace(",", ".")
    .replace("−", "-");
  if (!/^[+-]?\d+(\.\d+)?$/.test(text)) throw new Problem(column, "degrees");
  return Number(text);
}

const YES = /^(true|t|yes|y|1|ok|はい|可|可能|利用可|対応|あり|有|[○◯〇◎])$/i;
const NO = /^(false|f|no|n|0|ng|いいえ|不可|利用不可|非対応|未対応|なし|無|[×✕x])$/i;

/** True or false; undefined when the cell is blank. */
export function yesOrNo(cells, column) {
  if (cells[column] == null) return undefined;
  const text = narrowText(cells, column);
  if (!YES.test(text) && !NO.test(text)) throw new Problem(column, "yes_or_no");
  return YES.test(text);
}
