import assert from "node:assert/strict";
import { test } from "node:test";
import { button, field, tab, text } from "./support/browser.js";
import { couponCard } from "./support/coupon-card.js";
import { setStage } from "./support/stage.js";

const { api, newShopper } = await setStage();

const SILVER_WITH_250 = [
  { source: "survey", amount: 350, days_ago: 10 },
  { source: "exchange", amount: -100, days_ago: 5 },
];

async function openPoints(fields) {
  const shopper = await newShopper(fields);
  await button(shopper.page, "App points").click();
  return shopper;
}

async function offer(page, typed) {
  await field(page, "App points to exchange").fill(typed);
  await button(page, "Exchange for loyalty points").click();
}

const cardPoints = async (member) => (await member.api.get("/v1/card/snapshot")).body.points;

test("Acceptance check 7: Rank-up bonus", async () => {
  await api.make("surveys", {
    title: "A short survey",
    point_award: 10,
    questions: [{ id: "q", type: "text", label: "Anything to tell us?", required: false }],
  });
  const { page } = await openPoints({ point_events: [{ source: "news_read", amount: 95 }] });
  await text(page, "5 more to Bronze").waitFor();
  await button(page, "Surveys").click();
  await button(page, /^A short survey/).click();
  await button(page, "Submit").click();
  await button(page, "Done").click();
  await button(page, "Back").click();

  await text(page, "Bronze").waitFor();
  await text(page, "115 points").waitFor();
  await tab(page, "History").click();
  await text(page, "Rank-up bonus").waitFor();
});

test("Acceptance check 8: Exchange", async () => {
  const { page, member } = await openPoints({ card: {}, point_events: SILVER_WITH_250 });
  await text(page, /^At Silver, 1 app point gives 0\.5 /).waitFor();
  await offer(page, "201");
  await text(page, "100 loyalty points").waitFor();
  await button(page, "Exchange").click();
  await text(page, "Added to your card: 100 loyalty points.").waitFor();
  await button(page, "OK").click();
  await text(page, "49").waitFor();
  assert.equal(await cardPoints(member), 100);
  await button(page, "Back").click();
  await text(page, "100").waitFor();
});

test("refusals give their reason, and a changed rate must be confirmed again", async (t) => {
  const { page, member } = await openPoints({ card: {}, point_events: SILVER_WITH_250 });
  for (const [typed, reason] of [
    ["1.5", "Enter a whole number of points."],
    ["９９", "The smallest exchange is 100 app points."],
    ["1,000", "Not enough app points. You have 250."],
  ]) {
    await offer(page, typed);
    await text(page, reason).waitFor();
  }
  await offer(page, "100");
  await text(page, "50 loyalty points").waitFor();
  t.after(() => api.put("/demo/rank-rules/silver", { exchange_rate: 0.5 }));
  await api.put("/demo/rank-rules/silver", { exchange_rate: 0.57 });
  await button(page, "Exchange").click();
  await text(page, "Your rate is now 0.57, so nothing was exchanged.").waitFor();
  await button(page, "OK").click();
  await button(page, "Exchange for loyalty points").click();
  await text(page, "57 loyalty points").waitFor();
  assert.equal(await cardPoints(member), 0);
});

test("retries after a lost reply exchange once, and a later exchange is new", async () => {
  const { page, member } = await openPoints({ card: {}, point_events: SILVER_WITH_250 });
  await api.put("/demo/faults", { fail: "drop", path: "/v1/points/exchanges" });
  await offer(page, "100");
  await button(page, "Exchange").click();
  await button(page, "Try again").waitFor();
  await button(page, "Cancel").click();
  await offer(page, "100");
  await button(page, "Exchange").click();
  await button(page, "Try again").waitFor();
  await api.put("/demo/faults", {});
  await button(page, "Try again").click();
  await button(page, "OK").click();
  assert.equal(await cardPoints(member), 50);

  await offer(page, "100");
  await button(page, "Exchange").click();
  await button(page, "OK").click();
  assert.equal(await cardPoints(member), 100);
});

test("a reward bought with app points becomes a coupon to use", async () => {
  await api.make("coupons", { title: "Free coffee", point_cost: 120 });
  const { page } = await openPoints({ card: {}, point_events: SILVER_WITH_250 });
  await button(page, "Get for 120 points").click();
  await button(page, "Exchange").click();
  await button(page, "OK").click();
  await button(page, "Already exchanged").waitFor();
  await text(page, "130").waitFor();
  await button(page, "Back").click();
  await tab(page, "Coupons").click();
  await page.mouse.wheel(0, 3000);
  await button(couponCard(page, "Free coffee"), "Use").click();
  await button(page, "Activated").waitFor();
});

test("a friend enters a copied code and registers a card, and the referrer earns", async () => {
  const referrer = await newShopper({}, { permissions: ["clipboard-read", "clipboard-write"] });
  await referrer.page.goto("/app/referral");
  await button(referrer.page, "Copy").click();
  await text(referrer.page, "Code copied.").waitFor();
  const code = await referrer.page.evaluate(() => navigator.clipboard.readText());

  const { page, member } = await openPoints();
  await button(page, "Refer a friend").click();
  await field(page, "Friend's code").fill(member.user.referral_code);
  await button(page, "Apply code").click();
  await text(page, /^That is your own code/).waitFor();
  await field(page, "Friend's code").fill(` ${code.toLowerCase()} `);
  await text(page, /^That is your own code/).waitFor({ state: "hidden" });
  await button(page, "Apply code").click();
  await text(page, "Your friend's code has been applied.").waitFor();
  await member.api.post("/v1/card", await api.make("cards"));

  await referrer.page.goto("/app/points");
  await tab(referrer.page, "History").click();
  await text(referrer.page, "Referred a friend").waitFor();
  await text(referrer.page, "+50").waitFor();
});
