import { countIssued, hashCardSecrets, saveHashedCards } from "../ledger/index.js";
import { bareDigits, isScientific, narrowText, wholeNumber } from "./cells.js";
import { Problem } from "./problems.js";

const COLUMNS = {
  card_number: ["card no", "カード番号", "会員カード番号", "会員番号", "カードNo"],
  pin: ["pin code", "PIN番号", "PINコード", "暗証番号"],
  stripe_code: [
    "stripe",
    "磁気コード",
    "磁気ストライプ",
    "磁気ストライプコード",
    "ストライプコード",
  ],
  balance_yen: ["balance", "残高", "電子マネー残高", "チャージ残高"],
  points: ["point", "ポイント", "ポイント残高", "保有ポイント", "ポイント数"],
};

const MOST_YEN = 10_000_000;
const MOST_POINTS = 100_000_000;
// A spreadsheet keeps 15 digits of a number.
const ROUNDED_FROM = 1e15;
// So many numbers that all end in 0 are no accident.
const ROUNDED_RUN = 8;

function unrounded(cells, column) {
  const text = narrowText(cells, column);
  const isLongNumber = typeof cells[column] === "number" && cells[column] >= ROUNDED_FROM;
  if (isLongNumber || isScientific(text)) throw new Problem(column, "rounded");
  return text;
}

function exactDigits(text, column, count) {
  const digits = bareDigits(text);
  if (digits.length !== count || /\D/.test(digits)) throw new Problem(column, "digits", count);
  return digits;
}

function readCard(cells) {
  const card_number = exactDigits(unrounded(cells, "card_number"), "card_number", 16);
  // Only a numeric cell proves that its leading zeros were dropped.
  const isNumeric = Number.isInteger(cells.pin) && cells.pin >= 0;
  const pin = exactDigits(narrowText(cells, "pin").padStart(isNumeric ? 4 : 0, "0"), "pin", 4);
  const stripe_code = unrounded(cells, "stripe_code");
  if (!/^[ -~]{4,64}$/.test(stripe_code)) throw new Problem("stripe_code", "stripe_code");
  return {
    card_number,
    pin,
    stripe_code,
    // A blank is not taken for 0, since a later import could not put it right.
    balance_yen: wholeNumber(cells, "balance_yen", MOST_YEN),
    points: wholeNumber(cells, "points", MOST_POINTS),
  };
}

/** Cards, for `checkFile`. Their PINs and stripe codes are hashed as they are read. */
export const cardRows = (ctx) => ({
  columns: COLUMNS,
  required: Object.keys(COLUMNS),
  isUnused: (cells) => Object.values(cells).every((cell) => cell === null),
  read: (cells) => hashCardSecrets(ctx, readCard(cells)),
  keyOf: (card) => card.card_number,
  problemOfAll: (cards) =>
    cards.length >= ROUNDED_RUN &&
    cards.every((card) => card.card_number.endsWith("0")) &&
    new Problem("card_number", "rounded"),
  countKnown: (cards) =>
    countIssued(
      ctx,
      cards.map((card) => card.card_number),
    ),
});

export const writeCards = saveHashedCards;
