import fs from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];
const PLACES = [
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

/** CHROME_PATH, or the machine's Chromium or Chrome, or one that Playwright installed. */
export function findBrowser() {
  const folders = process.env.PATH.split(path.delimiter);
  return [
    process.env.CHROME_PATH,
    ...NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name))),
    ...PLACES,
    // Required late, because the test script loads this file before it has installed anything.
    createRequire(import.meta.url)("playwright-core").chromium.executablePath(),
  ].find((file) => file && fs.existsSync(file));
}
