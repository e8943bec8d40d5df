import { on } from "node:events";
import { Worker } from "node:worker_threads";
import { MAX_SHEET_BYTES, refuseSheet } from "./refusals.js";

export { MAX_SHEET_BYTES, refuseSheet };

/**
 * Reads a CSV, tab-separated or xlsx file on another thread, so that requests keep flowing, and
 * yields `{rows, done, total}` batches. A row is `{number, cells, isShifted}`: its number as a
 * spreadsheet shows it, and the cells under the `columns` that the header has, null where blank.
 */
export async function* readSpreadsheet(bytes, { columns, required }) {
  if (bytes.length > MAX_SHEET_BYTES) throw refuseSheet.sheet_too_large();
  const worker = new Worker(new URL("worker.js", import.meta.url), {
    workerData: { bytes, columns, required },
    resourceLimits: { maxOldGenerationSizeMb: 3072 },
  });
  try {
    for await (const [message] of on(worker, "message")) {
      if (message.refusal) throw refuseSheet[message.refusal](message.details);
      if (message.isEnd) return;
      yield message;
      worker.postMessage("next");
    }
  } catch (error) {
    throw error.code === "ERR_WORKER_OUT_OF_MEMORY" ? refuseSheet.sheet_too_large() : error;
  } finally {
    await worker.terminate();
  }
}
