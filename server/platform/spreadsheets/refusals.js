import { defineRefusals } from "../errors.js";

export const MAX_SHEET_BYTES = 50 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 500 * 1024 * 1024;
export const MAX_ROWS = 1_000_000;

export const refuseSheet = defineRefusals({
  sheet_too_large: {
    status: 413,
    en: "The file is too large. The limits are 50 MB (500 MB unpacked) and 1,000,000 rows; split it.",
    ja: "ファイルが大きすぎます。上限は50MB（展開後500MB）、1,000,000行です。分割してください。",
  },
  not_a_sheet: {
    status: 422,
    en: "The file is not CSV, tab-separated text or a readable xlsx. Save it as one, with no password.",
    ja: "CSV、タブ区切りテキスト、xlsx のいずれとしても読み取れません。パスワードなしで保存し直してください。",
  },
  broken_quotes: {
    status: 422,
    en: ({ row }) => `Row ${row} has a quotation mark that is never closed.`,
    ja: ({ row }) => `${row}行目の引用符（"）が閉じられていません。`,
  },
  missing_columns: {
    status: 422,
    en: ({ columns }) => `The header row has no column for: ${columns.join(", ")}.`,
    ja: ({ columns }) => `見出し行に次の列がありません: ${columns.join("、")}`,
  },
  doubled_column: {
    status: 422,
    en: ({ columns }) => `Two columns are headed as ${columns}. Remove or rename one.`,
    ja: ({ columns }) =>
      `「${columns}」の列が2つあります。どちらかを削除するか、見出しを変更してください。`,
  },
});
