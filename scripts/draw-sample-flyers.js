// Draws the demo's flyers into server/demo/flyers. Run it after changing sample-flyers/.
import { fileURLToPath } from "node:url";
import { createCanvas } from "@napi-rs/canvas";
import sharp from "sharp";
import { registerJapaneseFont } from "../server/features/flyers/rendering/fonts.js";
import { GOODS, shape, slab } from "./sample-flyers/goods.js";
import { SHEETS } from "./sample-flyers/sheets.js";

const [WIDTH, HEIGHT] = [1200, 1700];
const [RED, YELLOW, INK, WHITE] = ["#E00914", "#FFE32B", "#1A1A1A", "#FFFFFF"];

registerJapaneseFont("Flyer");

function write(pen, text, x, y, size, colour, { align = "left", edge, slant = "" } = {}) {
  pen.font = `${slant} bold ${size}px Flyer`;
  Object.assign(pen, { textAlign: align, lineJoin: "round", fillStyle: colour });
  for (const [style, share] of edge
    ? [
        [edge, 0.18],
        [colour, 0.04],
      ]
    : []) {
    Object.assign(pen, { strokeStyle: style, lineWidth: size * share });
    pen.strokeText(text, x, y);
  }
  pen.fillText(text, x, y);
  return pen.measureText(text).width;
}

function burst(pen, x, y, radius, words) {
  const points = Array.from({ length: 36 }, (_, step) => {
    const [reach, angle] = [radius * (step % 2 ? 0.8 : 1), (step * Math.PI) / 18];
    return [x + reach * Math.cos(angle), y + reach * Math.sin(angle)];
  });
  shape(pen, RED, points);
  write(pen, words, x, y + radius * 0.17, radius * 0.46, YELLOW, { align: "center" });
}

function product(pen, [kind, colour], x, y, scale) {
  pen.setTransform(scale, 0, 0, scale, x, y);
  GOODS[kind](pen, colour);
  pen.resetTransform();
}

function price(pen, yen, tax, right, y, size) {
  const style = { align: "right", edge: YELLOW };
  write(pen, String(yen), right - size * 0.42, y, size, RED, { ...style, slant: "italic" });
  write(pen, "円", right, y, size * 0.32, RED, style);
  const withTax = Math.floor((yen * (100 + tax)) / 100).toLocaleString("en");
  write(pen, `（税込 ${withTax}円）`, right + 8, y + size * 0.3, 12 + size / 10, INK, {
    align: "right",
  });
}

function drawLead(pen, item, { colour, tax }) {
  const [, , note, name, amount, yen] = item;
  slab(pen, WHITE, 24, 300, 1152, 400, 14);
  product(pen, item, 290, 505, 1.95);
  burst(pen, 110, 372, 98, "超目玉");
  write(pen, `${note}／${amount}`, 580, 362, 36, colour);
  write(pen, name, 580, 434, 62, INK);
  price(pen, yen, tax, 1140, 620, 200);
}

function drawItem(pen, item, index, { colour, tax }) {
  const [, , note, name, amount, yen] = item;
  const [x, y] = [24 + (index % 3) * 388, 792 + Math.floor(index / 3) * 404];
  slab(pen, WHITE, x, y, 376, 392, 10);
  product(pen, item, x + 196, y + 178, 0.98);
  write(pen, note, x + 16, y + 34, 22, colour);
  write(pen, name, x + 16, y + 72, 34, INK);
  write(pen, amount, x + 16, y + 376, 24, INK);
  price(pen, yen, tax, x + 358, y + 346, 112);
  if (index % 2 === 0) burst(pen, x + 326, y + 50, 48, "特価");
}

function drawSheet(sheet) {
  const { shop, colour, headline, band, items } = sheet;
  const canvas = createCanvas(WIDTH, HEIGHT);
  const pen = canvas.getContext("2d");
  const centred = { align: "center" };
  slab(pen, YELLOW, 0, 0, WIDTH, HEIGHT);
  slab(pen, colour, 0, 0, WIDTH, 276);
  write(pen, shop, 32, 66, 46, WHITE);
  write(pen, "会員さま ポイント5倍！", 1176, 64, 38, YELLOW, { align: "right" });
  write(pen, headline, 600, 226, 138, YELLOW, { ...centred, edge: INK });
  drawLead(pen, items[0], sheet);
  slab(pen, colour, 24, 716, 1152, 62, 31);
  write(pen, band, 600, 762, 40, WHITE, centred);
  items.slice(1).forEach((item, index) => drawItem(pen, item, index, sheet));
  slab(pen, colour, 0, 1606, WIDTH, 94);
  write(pen, "お支払いはアプリのコード払いが便利です", 600, 1650, 34, WHITE, centred);
  write(pen, "※このチラシは見本です。商品と価格は架空のものです。", 600, 1684, 20, WHITE, centred);
  return canvas.toBuffer("image/png");
}

const save = (picture, name) =>
  picture
    .webp({ quality: 60, effort: 6, smartSubsample: true })
    .toFile(fileURLToPath(new URL(`../server/demo/flyers/${name}.webp`, import.meta.url)));

for (const [name, sheet] of Object.entries(SHEETS)) {
  const page = drawSheet(sheet);
  await save(sharp(page), name);
  if (!name.endsWith("-back")) await save(sharp(page).resize(240), `${name}-thumbnail`);
}
