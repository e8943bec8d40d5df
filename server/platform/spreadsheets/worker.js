import { once } from "node:events";
import { parentPort, workerData } from "node:worker_threads";
import { Refusal } from "../errors.js";
import { readGrid } from "./grid.js";
import { checkHeader, findHeader, foldHeading } from "./header.js";
import { MAX_ROWS, refuseSheet } from "./refusals.js";

const BATCH_ROWS = 1000;

/** Trims text, drops the `="…"` that keeps a spreadsheet from making it a number, and nulls blanks. */
function tidyCell(cell) {
  if (cell instanceof Date) return cell.toISOString();
  if (typeof cell !== "string") return cell ?? null;
  return (
    cell
      .replace(/[\u200B\uFEFF]/g, "")
      .trim()
      .replace(/^="(.*)"$/, "$1") || null
  );
}

function usualWidth(rows) {
  const counts = new Map();
  for (const { length } of rows) counts.set(length, (counts.get(length) ?? 0) + 1);
  return [...counts].reduce((most, next) => (next[1] > most[1] ? next : most), [0, 0])[0];
}

async function sendRows({ bytes, columns, required }) {
  const grid = await readGrid(bytes, columns);
  const header = findHeader(grid, columns);
  checkHeader(header, required);
  const total = grid.length - header.at - 1;
  if (total > MAX_ROWS) throw refuseSheet.sheet_too_large();

  const headerWidth = header.headings.length;
  const width = Math.max(headerWidth, usualWidth(grid.slice(header.at + 1)));
  const isHeaderAgain = (cells) =>
    header.found.every(({ heading, index }) => foldHeading(cells[index]) === heading);
  const toRow = (cells, number) => ({
    number,
    cells: Object.fromEntries(
      header.found.map(({ column, index }) => [column, tidyCell(cells[index])]),
    ),
    // An unquoted "12,480" pushes every later cell one column along.
    isShifted: cells.length > width || cells.slice(headerWidth).some(tidyCell),
  });

  for (let start = header.at + 1; start < grid.length; start += BATCH_ROWS) {
    const batch = grid.slice(start, start + BATCH_ROWS);
    const rows = batch.flatMap((cells, n) =>
      isHeaderAgain(cells) ? [] : toRow(cells, start + n + 1),
    );
    parentPort.postMessage({ rows, done: start + batch.length - header.at - 1, total });
    await once(parentPort, "message");
  }
}

try {
  await sendRows(workerData);
  parentPort.postMessage({ isEnd: true });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  parentPort.postMessage({ refusal: error.code, details: error.details });
}
