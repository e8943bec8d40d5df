import fs from "node:fs";
import { createRequire } from "node:module";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

const wasm = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: fs.readFileSync(wasm) } });

/** What a till's scanner would read in a picture, as `{format: text}`. */
export async function scanPicture(png) {
  const symbols = await readBarcodes(png, { tryHarder: true });
  return Object.fromEntries(symbols.map(({ format, text }) => [format, text]));
}

export const scanScreen = async (page) => scanPicture(await page.screenshot());
