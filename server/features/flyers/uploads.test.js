import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { after, test } from "node:test";
import { deflateSync } from "node:zlib";
import sharp from "sharp";
import { assertRefused } from "../../testing/client.js";
import { japaneseText, makePdf } from "../../testing/pdfs.js";
import { startServer } from "../../testing/servers.js";
import { render } from "./rendering/render.js";

const { api, url, close } = await startServer();
after(close);

const upload = (bytes) =>
  api.post("/demo/flyers", { file_url: `data:;base64,${bytes.toString("base64")}` });
const download = async (path) => Buffer.from(await (await fetch(url + path)).arrayBuffer());

async function publish(bytes) {
  const { status, body } = await upload(bytes);
  assert.equal(status, 201, JSON.stringify(body));
  return (await api.get(`/v1/flyers/${body.id}`)).body;
}

async function sizeOf(path) {
  const { width, height } = await sharp(await download(path)).metadata();
  return [width, height];
}

/** How many separate strokes a line down the middle of the page crosses. */
async function strokesOn(path) {
  const page = sharp(await download(path));
  const { width, height } = await page.metadata();
  const line = page.extract({ left: width / 2, top: 0, width: 1, height });
  const shades = [...(await line.greyscale().raw().toBuffer())];
  return shades.filter((shade, index) => shade < 128 && shades[index - 1] >= 128).length;
}

test("Japanese text survives in a PDF that embeds no font, with the machine's fonts unused", async () => {
  // A missing glyph is blank or a box, whichever character it stands for.
  const page = (character, font) => japaneseText(character, { font, size: 200, x: 0, y: 25 });
  const pages = [page("一", "Gothic"), page("三", "Mincho"), page("目", "Fixed")];
  const flyer = await publish(makePdf(pages, { size: [200, 200] }));
  assert.deepEqual(await Promise.all(flyer.pages.map(strokesOn)), [1, 3, 4]);
});

test("a PDF gets a thumbnail, and its original comes back whole", async () => {
  const pdf = makePdf([`% ${randomBytes(1_200_000).toString("hex")}\n${japaneseText("特売")}`]);
  const flyer = await publish(pdf);
  assert.equal(flyer.is_pdf, true);
  assert.ok(pdf.equals(await download(flyer.file_url)));
  assert.deepEqual(await sizeOf(flyer.pages[0]), [1976, 2800]);
  assert.deepEqual(await sizeOf(flyer.thumbnail_url), [339, 480]);
});

test("a picture becomes one page", async () => {
  const create = { width: 4000, height: 3000, channels: 3, background: "gold" };
  const flyer = await publish(await sharp({ create }).jpeg().toBuffer());
  assert.deepEqual([flyer.is_pdf, flyer.pages], [false, [flyer.file_url]]);
  assert.deepEqual(await sizeOf(flyer.file_url), [2800, 2100]);
});

const hex = (bytes) => `<${"ab".repeat(bytes)}>`;
const LOCK = `/ID [${hex(16)} ${hex(16)}]
  /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${hex(32)} /U ${hex(32)} >>`;
const sound = makePdf([japaneseText("特売")]);
const withPicture = (side) =>
  makePdf([`q 400 0 0 400 0 0 cm /Photo Do Q`], { photo: { side, bytes: "not a JPEG" } });

const REFUSED = [
  ["a web page", () => Buffer.from("<html><script>1</script>"), "unsupported_file"],
  ["half a PDF", () => sound.subarray(0, 300), "broken_file"],
  ["a PDF with no pages", () => makePdf([]), "broken_file"],
  ["a PDF with a damaged page", () => makePdf(["junk"], { filter: "FlateDecode" }), "broken_file"],
  ["a PDF with a damaged picture", () => withPicture(100), "broken_file"],
  ["a PDF with a password", () => makePdf([""], { trailer: LOCK }), "encrypted_file"],
  ["a PDF of 41 pages", () => makePdf(Array(41).fill("")), "too_many_pages"],
  ["a huge page", () => makePdf([""], { size: [14_400, 14_400] }), "too_many_pixels"],
  ["a PDF with a huge picture", () => withPicture(7100), "too_many_pixels"],
];

for (const [name, make, code] of REFUSED) {
  test(`${name} is refused as ${code}`, async () => {
    assertRefused(await upload(make()), 422, code);
  });
}

test("a file over 30 MB is refused", async () => {
  const padded = Buffer.concat([sound, Buffer.alloc(30 * 1024 * 1024)]);
  assert.match(assertRefused(await upload(padded), 413, "too_large").message, /30 MB/);
});

test("drawing stops at its limits of time and memory, and the next upload is drawn", async () => {
  const content = deflateSync(Buffer.alloc(300e6, " ")).toString("latin1");
  const swollen = { bytes: makePdf([content], { filter: "FlateDecode" }), isPdf: true };
  const stopped = { code: "too_complex", details: { signal: "SIGKILL" } };
  await assert.rejects(render(swollen, { milliseconds: 200 }), stopped);
  await assert.rejects(render(swollen, { memoryBytes: 300e6 }), stopped);
  assert.equal((await publish(sound)).pages.length, 1);
});
