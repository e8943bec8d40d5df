import { isDeepStrictEqual } from "node:util";
import { readSpreadsheet } from "../../platform/spreadsheets/index.js";
import { cardRows, writeCards } from "./card-rows.js";
import { Problem } from "./problems.js";
import { storeRows, writeStores } from "./store-rows.js";

const KINDS = {
  stores: { rowsOf: storeRows, write: writeStores },
  cards: { rowsOf: cardRows, write: writeCards },
};

// Each batch is a transaction of its own, short enough that no till waits behind it.
const BATCH_SIZE = 1000;

const inBatches = (records) =>
  Array.from({ length: Math.ceil(records.length / BATCH_SIZE) }, (_, n) =>
    records.slice(n * BATCH_SIZE, (n + 1) * BATCH_SIZE),
  );

async function readRecords(bytes, kind, onProgress) {
  const good = new Map();
  const problems = [];
  let rowCount = 0;
  for await (const { rows, done, total } of readSpreadsheet(bytes, kind)) {
    for (const { number, cells, isShifted } of rows.filter((row) => !kind.isUnused(row.cells))) {
      try {
        if (isShifted) throw new Problem(null, "shifted");
        const record = kind.read(cells);
        const first = good.get(kind.keyOf(record));
        if (!first) good.set(kind.keyOf(record), { number, record });
        else if (first.rival || !isDeepStrictEqual(first.record, record)) {
          first.rival ??= number;
          throw new Problem(null, "conflict", first.number);
        }
      } catch (problem) {
        if (!(problem instanceof Problem)) throw problem;
        problems.push({ row: number, ...problem });
      }
    }
    await onProgress(done, total);
    rowCount = total;
  }
  return { entries: [...good.values()], problems, rowCount };
}

/**
 * Checks every row of a file of "stores" or "cards" and changes nothing. Returns the good records
 * in `batches`, how many there are (`count`) and exist already (`known`), and the bad rows'
 * `problems`. A repeated row counts once; of rows that disagree about one record, none is taken.
 */
export async function checkFile(ctx, kindName, bytes, { onProgress = () => {}, ...fillIns } = {}) {
  const kind = await KINDS[kindName].rowsOf(ctx, fillIns);
  const { entries, problems, rowCount } = await readRecords(bytes, kind, onProgress);
  const shared = kind.problemOfAll?.(entries.map(({ record }) => record));
  const records = [];
  for (const { number, record, rival } of entries) {
    const problem = shared || (rival && new Problem(null, "conflict", rival));
    if (problem) problems.push({ row: number, ...problem });
    else records.push(record);
  }

  const batches = inBatches(records);
  let known = 0;
  for (const batch of batches) {
    known += await kind.countKnown(batch);
    await onProgress(rowCount, rowCount);
  }
  problems.sort((one, other) => one.row - other.row);
  return { batches, count: records.length, known, problems };
}

/** Safe to repeat, so an import that was cut short is finished by running it again. */
export const writeBatch = (ctx, kindName, batch) => KINDS[kindName].write(ctx, batch);
