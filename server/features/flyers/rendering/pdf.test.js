import assert from "node:assert/strict";
import { test } from "node:test";
import v8 from "node:v8";
import vm from "node:vm";
import { japaneseText, makePdf } from "../../../testing/pdfs.js";
import { drawPdf } from "./pdf.js";

test("a page survives its canvas being collected while it is encoded", async (t) => {
  v8.setFlagsFromString("--expose-gc");
  const collecting = setInterval(vm.runInNewContext("gc"), 5);
  t.after(() => clearInterval(collecting));
  const pages = await drawPdf(makePdf([japaneseText("特売"), japaneseText("特売")]), 2800);
  assert.ok(pages[0].equals(pages[1]));
});
