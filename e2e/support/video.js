import fs from "node:fs";

const [WIDTH, HEIGHT, MODULE, FRAMES] = [960, 720, 3, 4];

/** Writes what Chromium's fake camera plays: a barcode on a card that shakes a little in the hand. */
export function writeBarcodeVideo(file, modules) {
  const frames = Array.from({ length: FRAMES }, (_, shake) => {
    const light = Buffer.alloc(WIDTH * HEIGHT, 90);
    const left = Math.floor((WIDTH - modules.length * MODULE) / 2) + shake * 2;
    for (let y = 200; y < 520; y++) {
      light.fill(225, y * WIDTH + 60, (y + 1) * WIDTH - 60);
      if (y < 280 || y >= 440) continue;
      [...modules].forEach((module, index) => {
        const start = y * WIDTH + left + index * MODULE;
        if (module === "1") light.fill(30, start, start + MODULE);
      });
    }
    const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
    return [Buffer.from("FRAME\n"), light, noColour];
  });
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\n`);
  fs.writeFileSync(file, Buffer.concat([header, ...frames.flat()]));
}
