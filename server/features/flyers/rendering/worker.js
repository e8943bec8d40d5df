// The process that draws one upload. It answers `{pages, thumbnail}` or `{refusal}`.
import os from "node:os";
import { Worker } from "node:worker_threads";
import { Refusal } from "../../../platform/errors.js";
import { fitPicture } from "../../../platform/pictures.js";

// Enough to read the small print of a B3 sheet, and within every phone's texture size.
const PAGE_EDGE = 2800;
const THUMBNAIL_EDGE = 480;

// Tills come first.
os.setPriority(Math.max(os.getPriority(), os.constants.priority.PRIORITY_BELOW_NORMAL));
new Worker(new URL("watchdog.js", import.meta.url), { workerData: JSON.parse(process.argv[2]) });

async function drawPages({ bytes, isPdf }) {
  if (!isPdf) return [await fitPicture(bytes, PAGE_EDGE)];
  const { drawPdf } = await import("./pdf.js");
  return drawPdf(bytes, PAGE_EDGE);
}

process.on("message", async (upload) => {
  try {
    const pages = await drawPages(upload);
    process.send({ pages, thumbnail: await fitPicture(pages[0], THUMBNAIL_EDGE) });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    process.send({ refusal: error.code });
  }
});
