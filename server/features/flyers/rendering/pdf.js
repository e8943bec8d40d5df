import { createRequire } from "node:module";
import path from "node:path";
import { createCanvas } from "@napi-rs/canvas";
import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";
import { Refusal } from "../../../platform/errors.js";
import { fitPicture } from "../../../platform/pictures.js";
import { MAX_PAGES, MAX_PIXELS, refuseUpload } from "../../../platform/uploads.js";
import { registerJapaneseFont } from "./fonts.js";

const library = path.dirname(createRequire(import.meta.url).resolve("pdfjs-dist/package.json"));

// pdf.js draws a font that the PDF does not embed in one of the generic families.
["sans-serif", "serif", "monospace"].forEach(registerJapaneseFont);

// pdf.js leaves out what it cannot draw and only warns. A flyer with a hole in it must not go out.
let omission;
console.warn = (warning) => {
  if (/exceeded maximum allowed size/.test(warning)) omission ??= refuseUpload.too_many_pixels();
  if (/Unable to decode image|Invalid stream/.test(warning))
    omission ??= refuseUpload.broken_file();
};

async function drawPage(page, edge) {
  const size = page.getViewport({ scale: 1 });
  if (size.width * size.height > MAX_PIXELS) throw refuseUpload.too_many_pixels();
  const viewport = page.getViewport({ scale: edge / Math.max(size.width, size.height) });
  const [width, height] = [viewport.width, viewport.height].map((side) => Math.round(side) || 1);
  const canvas = createCanvas(width, height);
  await page.render({ canvas, viewport }).promise;
  page.cleanup();
  if (omission) throw omission;
  // Copied, since data() only lends memory that is freed when the canvas is collected.
  return fitPicture(Buffer.from(canvas.data()), edge, { width, height, channels: 4 });
}

/** Each page of a PDF as WebP, `edge` pixels on its longer side. */
export async function drawPdf(bytes, edge) {
  try {
    const pdf = await getDocument({
      data: new Uint8Array(bytes),
      cMapUrl: `${library}/cmaps/`,
      iccUrl: `${library}/iccs/`,
      standardFontDataUrl: `${library}/standard_fonts/`,
      wasmUrl: `${library}/wasm/`,
      maxImageSize: MAX_PIXELS,
      isEvalSupported: false,
    }).promise;
    if (pdf.numPages === 0) throw refuseUpload.broken_file();
    if (pdf.numPages > MAX_PAGES) throw refuseUpload.too_many_pages();
    const pages = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      pages.push(await drawPage(await pdf.getPage(number), edge));
    }
    return pages;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw error.name === "PasswordException"
      ? refuseUpload.encrypted_file()
      : refuseUpload.broken_file();
  }
}
