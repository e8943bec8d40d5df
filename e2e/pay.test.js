import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "../server/testing/client.js";
import { openTill } from "../server/testing/tills.js";
import { button, tab, text } from "./support/browser.js";
import { DIGITS, openPayCode, shownCode } from "./support/paying.js";
import { scanScreen } from "./support/scanner.js";
import { setStage } from "./support/stage.js";

const { api, newShopper } = await setStage();
const store = await api.make("stores", { name: "Central Market" });
const till = await openTill(api, { store_id: store.id });
const CARD = { card: { balance_yen: 12_480 } };
const OFFLINE = "Connect to show a pay code";

async function secondsLeft(page) {
  const [minutes, seconds] = (await text(page, /^\d:\d\d$/).textContent()).split(":");
  return minutes * 60 + Number(seconds);
}

async function assertNoCode(page) {
  assert.equal(await page.getByText(DIGITS).count(), 0);
  assert.deepEqual(await scanScreen(page), {});
}

/** A shopper whose page's clock the test can move. */
async function shopperWithClock(clock, options) {
  const { page } = await newShopper(CARD, options);
  await page.clock.install(clock);
  await page.reload();
  return page;
}

test("Acceptance check 9: Pay code expiry", async () => {
  const page = await shopperWithClock();
  const first = await openPayCode(page);
  await page.clock.fastForward("04:00");
  await text(page, /^0:\d\d$/).waitFor();
  assert.equal(await shownCode(page), first);

  await page.clock.fastForward("01:00");
  const second = await shownCode(page, first);
  assert.ok((await secondsLeft(page)) > 240);
  assertRefused(await till.pay({ code: first, amount_yen: 1 }), 422, "code_expired");

  await page.context().setOffline(true);
  await text(page, OFFLINE).waitFor();
  await assertNoCode(page);
  await page.context().setOffline(false);
  await shownCode(page, second);
});

for (const [width, height, deviceScaleFactor] of [
  [390, 844, 3],
  [360, 740, 2.625],
  [320, 568, 2],
  [320, 568, 1],
]) {
  test(`a till pays from a picture of a ${width} × ${height} screen at ${deviceScaleFactor}×`, async () => {
    const { page } = await newShopper(CARD, { viewport: { width, height }, deviceScaleFactor });
    const digits = await openPayCode(page);
    const scanned = await scanScreen(page);
    assert.deepEqual(scanned, { Code128: digits, QRCode: digits });
    const warning = await text(page, /^Do not take or share a screenshot/).boundingBox();
    assert.ok(warning.y + warning.height <= height);

    const { body } = await till.pay({ code: scanned.Code128, amount_yen: 1280 });
    for (const words of ["Paid", "¥1,280", "Central Market", "¥11,200", body.id]) {
      await text(page, words).waitFor();
    }
    await assertNoCode(page);
    await button(page, "Done").click();
    await button(page, "Settings").waitFor();
    await text(page, "¥11,200").waitFor();
  });
}

test("a decline tells the shortfall and leaves the code in view for a smaller amount", async () => {
  const { page } = await newShopper(CARD, { viewport: { width: 320, height: 568 } });
  const code = await openPayCode(page);
  await till.pay({ code, amount_yen: 13_000 });
  await text(page, /¥520 short.*Top up/).waitFor();
  assert.deepEqual(await scanScreen(page), { Code128: code, QRCode: code });
  await till.pay({ code, amount_yen: 12_480 });
  await button(page, "Done").click();

  await button(page, "History").click();
  await text(page, "Declined").waitFor();
  await text(page, "-¥12,480").waitFor();
  await text(page, "Balance ¥0").waitFor();
});

test("hidden amounts stay hidden on the code and on the receipt that the cashier sees", async () => {
  const { page } = await newShopper(CARD);
  await button(page, "Hide amounts").click();
  const code = await openPayCode(page);
  assert.equal(await page.getByText("¥12,480").count(), 0);
  await till.pay({ code, amount_yen: 1280 });
  await text(page, "¥1,280").waitFor();
  assert.equal(await page.getByText("¥11,200").count(), 0);
});

test("a payment made while the phone is offline shows its receipt after a restart", async () => {
  const { page } = await newShopper(CARD);
  const code = await openPayCode(page);
  await page.context().setOffline(true);
  await text(page, OFFLINE).waitFor();
  assert.ok(!(await page.evaluate(() => JSON.stringify(localStorage))).includes(code.slice(8)));
  const { body } = await till.pay({ code, amount_yen: 500 });

  const context = page.context();
  await page.close();
  await context.setOffline(false);
  const restarted = await context.newPage();
  await restarted.goto("/app/");
  await tab(restarted, "Pay").click();
  await button(restarted, "Approve").click();
  await text(restarted, body.id).waitFor();
  await button(restarted, "Pay again").click();
  await shownCode(restarted, code);
});

test("the countdown holds with the phone's clock wrong, then put back, and reduced motion", async () => {
  const page = await shopperWithClock({ time: "2001-02-03" }, { reducedMotion: "reduce" });
  const code = await openPayCode(page);
  assert.ok((await secondsLeft(page)) > 240);
  await page.clock.setSystemTime("1999-01-01");
  await page.clock.fastForward("02:00");
  await text(page, /^2:\d\d$/).waitFor();
  assert.equal(await shownCode(page), code);
});

test("the rail follows the time left, and its animation is fetched only after the code", async () => {
  const page = await shopperWithClock();
  const isAnimation = (request) => request.url().includes("gestureScreens");
  const fetched = page.waitForEvent("requestfinished", isAnimation);
  const codesAtFetch = page.waitForRequest(isAnimation).then(() => page.getByText(DIGITS).count());
  await openPayCode(page);
  assert.equal(await codesAtFetch, 1);
  await fetched;

  await page.clock.fastForward("02:30");
  await page.waitForFunction(() => {
    const fill = document.querySelector("[role=timer] [aria-hidden] > div");
    const [inner, track] = [fill, fill.parentNode].map((node) => node.getBoundingClientRect());
    const share = (inner.right - track.left) / track.width;
    return share > 0.3 && share <= 0.5;
  });
});

test("cancelling the preview's lock asks for no code", async () => {
  const { page } = await newShopper(CARD);
  const asked = [];
  page.on("request", (request) => request.url().includes("pay-codes") && asked.push(request));
  await tab(page, "Pay").click();
  await button(page, "Cancel").click();
  await button(page, "Unlock").click();
  await button(page, "Approve").waitFor();
  assert.equal(asked.length, 0);
});
