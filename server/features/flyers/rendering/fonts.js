import { createRequire } from "node:module";
import { GlobalFonts } from "@napi-rs/canvas";

const { resolve } = createRequire(import.meta.url);

/** Registers BIZ UDGothic as `family`. Its widths are those of MS Gothic, which PDFs often omit. */
export function registerJapaneseFont(family) {
  for (const weight of ["400Regular", "700Bold"]) {
    const file = `@expo-google-fonts/biz-udgothic/${weight}/BIZUDGothic_${weight}.ttf`;
    GlobalFonts.registerFromPath(resolve(file), family);
  }
}
