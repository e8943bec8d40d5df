import assert from "node:assert/strict";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { encodeBarcode } from "../server/platform/symbols.js";
import { button, field, text } from "./support/browser.js";
import { setStage } from "./support/stage.js";
import { writeBarcodeVideo } from "./support/video.js";

const folder = fs.mkdtempSync(path.join(os.tmpdir(), "retail-loyalty-"));
const video = path.join(folder, "camera.y4m");
after(() => fs.rmSync(folder, { recursive: true }));

// Chromium opens the file afresh each time that the camera starts.
const { api, newShopper } = await setStage({
  browserArgs: [
    "--use-fake-device-for-media-stream",
    "--use-fake-ui-for-media-stream",
    `--use-file-for-fake-video-capture=${video}`,
  ],
});

async function holdUp(symbology, content) {
  writeBarcodeVideo(video, encodeBarcode(symbology, content).modules);
  const { page } = await newShopper({}, { permissions: ["camera"] });
  await page.evaluate(() => {
    const { mediaDevices } = navigator;
    const open = mediaDevices.getUserMedia.bind(mediaDevices);
    window.tracks = [];
    mediaDevices.getUserMedia = async (wanted) => {
      const stream = await open(wanted);
      window.tracks.push(...stream.getTracks());
      return stream;
    };
  });
  await button(page, "Register card").click();
  await button(page, "Scan barcode").click();
  return page;
}

const cameraStops = (page) =>
  page.waitForFunction(
    () => window.tracks.length > 0 && window.tracks.every((track) => track.readyState === "ended"),
  );

for (const [symbology, number, letter] of [
  ["code128", "0012345678901234", ""],
  ["codabar", "2955556666777788", "A"],
  ["itf", "0098765432109876", ""],
]) {
  test(`registers by camera from ${symbology}`, async () => {
    const { pin } = await api.make("cards", { card_number: number, balance_yen: 3210 });
    const page = await holdUp(symbology, letter + number + letter);
    await page.waitForFunction(() => document.activeElement.ariaLabel === "PIN");
    assert.equal((await field(page, "Card number").inputValue()).replaceAll(" ", ""), number);
    assert.match(page.url(), /\/app\/card\/register$/);
    await cameraStops(page);
    await page.keyboard.type(pin);
    await button(page, "Register").click();
    await text(page, "¥3,210").waitFor();
  });
}

test("any other barcode is turned away, and leaving stops the camera", async () => {
  const page = await holdUp("code128", "900000004815162342108737");
  await text(page, "That barcode is not a member card.").waitFor();
  await button(page, "Type the number instead").click();
  assert.equal(await field(page, "Card number").inputValue(), "");
  await cameraStops(page);
});
