import { parse } from "csv-parse/sync";
import Encoding from "encoding-japanese";
import { unzipSync } from "fflate";
import { fileTypeFromBuffer } from "file-type";
import iconv from "iconv-lite";
import { readSheet } from "read-excel-file/universal";
import { findHeader, HEADER_WITHIN_ROWS } from "./header.js";
import { MAX_ROWS, MAX_UNPACKED_BYTES, refuseSheet } from "./refusals.js";

async function readWorkbook(bytes) {
  let unpacked = 0;
  try {
    // The reader unpacks no more of an entry than this size, which the archive declares.
    unzipSync(bytes, { filter: ({ originalSize }) => void (unpacked += originalSize) });
    if (unpacked <= MAX_UNPACKED_BYTES) return await readSheet(bytes);
  } catch {
    throw refuseSheet.not_a_sheet();
  }
  throw refuseSheet.sheet_too_large();
}

function readText(bytes, columns) {
  const encoding = Encoding.detect(bytes, ["UTF16", "UTF8", "SJIS"]);
  if (!encoding) throw refuseSheet.not_a_sheet();
  const text = iconv.decode(Buffer.from(bytes), encoding);
  const read = (delimiter, options) =>
    parse(text, {
      delimiter,
      record_delimiter: ["\r\n", "\n", "\r"],
      relax_column_count: true,
      relax_quotes: true,
      ...options,
    });

  // The separator is the one that reveals our headings.
  const headingsWith = (delimiter) =>
    findHeader(read(delimiter, { to: HEADER_WITHIN_ROWS, skip_records_with_error: true }), columns)
      .found.length;
  const [delimiter] = [",", "\t", ";"]
    .map((candidate) => [candidate, headingsWith(candidate)])
    .reduce((best, next) => (next[1] > best[1] ? next : best));
  try {
    return read(delimiter, { to: HEADER_WITHIN_ROWS + MAX_ROWS + 1 });
  } catch (error) {
    if (error.code !== "CSV_QUOTE_NOT_CLOSED") throw error;
    throw refuseSheet.broken_quotes({ row: error.records + 1 });
  }
}

/** A file's rows of cells, blank rows included. Only an xlsx has cells that are not strings. */
export async function readGrid(bytes, columns) {
  const type = await fileTypeFromBuffer(bytes);
  // Short signatures of sound and picture formats also match text, such as the mark of UTF-16.
  if (!type?.mime.startsWith("application/")) return readText(bytes, columns);
  if (type.ext === "xlsx" || type.ext === "zip") return readWorkbook(bytes);
  throw refuseSheet.not_a_sheet();
}
