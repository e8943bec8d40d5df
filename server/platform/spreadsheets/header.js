import { refuseSheet } from "./refusals.js";

export const HEADER_WITHIN_ROWS = 50;

/** A heading as it is compared: without width, case, punctuation or a note in brackets. */
export const foldHeading = (cell) =>
  String(cell ?? "")
    .normalize("NFKC")
    .toLowerCase()
    .replace(/(?<=\S)\s*[([【][^)\]】]*[)\]】]/g, "")
    .replace(/[^\p{L}\p{N}]/gu, "");

function matchRow(cells, columns) {
  const headings = cells.map(foldHeading);
  const found = Object.entries(columns).flatMap(([column, synonyms]) => {
    const heading = [column, ...synonyms].map(foldHeading).find((name) => headings.includes(name));
    return heading ? [{ column, heading, index: headings.indexOf(heading) }] : [];
  });
  return { headings, found };
}

/**
 * The row near the top that names the most `columns` (`{name: [synonyms, best first]}`), as
 * `{at, headings, found: [{column, heading, index}]}`. Whatever is above it is a title.
 */
export const findHeader = (rows, columns) =>
  rows
    .slice(0, HEADER_WITHIN_ROWS)
    .map((cells, at) => ({ at, ...matchRow(cells, columns) }))
    .reduce((best, next) => (next.found.length > best.found.length ? next : best), { found: [] });

export function checkHeader({ headings, found }, required) {
  const columns = required.filter((name) => !found.some(({ column }) => column === name));
  if (columns.length > 0) throw refuseSheet.missing_columns({ columns });
  const doubled = found.find(({ heading, index }) => headings.lastIndexOf(heading) !== index);
  if (doubled) throw refuseSheet.doubled_column({ columns: [doubled.column] });
}
