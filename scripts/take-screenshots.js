// Redraws docs/screens.png from the preview: `node scripts/take-screenshots.js`.
import path from "node:path";
import sharp from "sharp";
import { button, launchBrowser, PASSWORD, PHONE, signIn, text } from "../e2e/support/browser.js";
import { openPayCode } from "../e2e/support/paying.js";
import { startServer } from "../server/testing/servers.js";
import { openTill } from "../server/testing/tills.js";
import { ensurePreview, root } from "./set-up.js";

const [WIDTH, HEIGHT, GAP] = [390, 780, 20];

ensurePreview();
const [{ api, ctx, url, close }, browser] = await Promise.all([startServer(), launchBrowser()]);
const stores = await ctx.db.rows("select distinct store_id from flyers order by store_id limit 2");
const till = await openTill(api, stores[0]);

async function openAs(locale, card_number) {
  const member = await api.member({
    password: PASSWORD,
    card: { card_number, balance_yen: 12_480, points: 1260 },
    point_events: [{ source: "survey", amount: 418 }],
  });
  for (const { store_id } of stores) await member.api.put(`/v1/my-stores/${store_id}`);
  const viewport = { width: WIDTH, height: HEIGHT };
  const page = await browser.newPage({ ...PHONE, baseURL: url, viewport, locale });
  await signIn(page, member.user.email);
  return page;
}

const shots = [];
async function shoot(page, landmark) {
  await text(page, landmark).waitFor();
  await page.waitForTimeout(1000);
  shots.push(await page.screenshot({ scale: "css" }));
}

await shoot(await openAs("ja-JP", "2900123456789004"), "¥12,480");
const page = await openAs("en-GB", "2900123456789012");
await button(page, "Member card").click();
await shoot(page, "¥12,480");
await button(page, "Close").click();
const code = await openPayCode(page);
await shoot(page, "New code in");
await till.pay({ code, amount_yen: 1280 });
await shoot(page, "Paid");
await Promise.all([browser.close(), close()]);

const width = shots.length * (WIDTH + GAP) + GAP;
await sharp({ create: { width, height: HEIGHT + 2 * GAP, channels: 3, background: "#E8E3EF" } })
  .composite(shots.map((input, n) => ({ input, left: GAP + n * (WIDTH + GAP), top: GAP })))
  .png({ compressionLevel: 9 })
  .toFile(path.join(root, "docs/screens.png"));
