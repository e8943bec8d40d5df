import assert from "node:assert/strict";
import { test } from "node:test";
import { cardHolder, openTill } from "../server/testing/tills.js";
import { button, field, text } from "./support/browser.js";
import { setStage } from "./support/stage.js";

const { api, newPage } = await setStage();
const DESKTOP = { viewport: { width: 1200, height: 1000 }, isMobile: false, hasTouch: false };

async function openSimulator(options) {
  const member = await cardHolder(api, await openTill(api), { balance_yen: 5000, points: 20 });
  const page = await newPage({ ...DESKTOP, ...options });
  await page.goto("/demo/till");
  return {
    member,
    page,
    shows: (message) => page.getByRole("status").filter({ hasText: message }).waitFor(),
    async scan(code) {
      await page.keyboard.type(code);
      await page.keyboard.press("Enter");
    },
  };
}

test("a scanned code is charged, refunded in part and then cancelled", async () => {
  const { member, page, shows, scan } = await openSimulator();
  await field(page, "Amount (yen)").fill("１，２８０");
  await scan((await member.showCode()).code);
  await text(page, "¥5,000").waitFor();
  assert.equal(await field(page, "Amount (yen)").inputValue(), "１，２８０");
  await button(page, "Charge").click();
  await shows("Paid ¥1,280 · Balance ¥3,720");
  for (const amount of ["", "0", "10000001"]) {
    if (amount) await field(page, "Amount (yen)").fill(amount);
    await button(page, "Charge").click();
    await shows("Enter an amount from ¥1");
  }
  await field(page, "Amount (yen)").fill("1280");
  await button(page, "Charge").click();
  await shows("already been used");

  await field(page, "Refund amount (yen)").fill("280");
  await button(page, "Refund").click();
  await shows("Refunded ¥280 · Balance ¥4,000");
  await button(page, "Cancel").last().click();
  await shows("Payment ¥1,280 · Cancelled");
  assert.equal(await member.balance(), 5000);
  await field(page, "Payment reference").fill("ZZZZ-ZZZZ");
  await field(page, "Refund amount (yen)").fill("1");
  await button(page, "Refund").click();
  await shows("No payment with that reference");

  // The cursor is on a button now, which the scanner's Enter must not press.
  await scan(`A${member.card.card_number}A`);
  await shows("Member found");
});

test("a lost reply is retried and charges once", async () => {
  const { member, page, shows, scan } = await openSimulator();
  await scan(member.card.card_number);
  await shows("Member found");
  await field(page, "Amount (yen)").fill("700");
  await button(page, "Charge").click();
  await shows("the card number alone never pays");
  await field(page, "Stripe code").fill(member.card.stripe_code);
  await field(page, "Lose the next reply").check();
  await button(page, "Charge").click();
  await shows("No reply");
  await button(page, "Charge").click();
  await shows("Retry it or cancel it first");
  assert.equal(await member.balance(), 4300);
  await button(page, "Retry").click();
  await shows("Paid ¥700 · Balance ¥4,300");
  assert.equal(await field(page, "Amount (yen)").inputValue(), "");
  await field(page, "Amount (yen)").fill("700");
  await button(page, "Top up").click();
  await shows("Topped up ¥700 · Balance ¥5,000");
  await button(page, "Check status").last().click();
  await shows("Paid ¥700");
  await text(page, "¥5,000").waitFor();
});

test("the gateway pays in a merchant's name, in Japanese", async () => {
  const { member, page, shows } = await openSimulator({ locale: "ja-JP" });
  await field(page, "店舗").selectOption({ label: "決済ゲートウェイ（加盟店）" });
  await field(page, "支払いコードまたはカード番号").fill((await member.showCode()).code);
  await field(page, "金額（円）").fill("9000");
  await button(page, "決済する").click();
  await shows("残高が不足しています");
  await field(page, "金額（円）").fill("450");
  await button(page, "決済する").click();
  await shows("支払い完了 ¥450");
  const [paid] = (await member.api.get("/v1/card/transactions")).body.items;
  assert.equal(paid.store_name, "まちかどベーカリー");
});

test("an activated coupon is shown at the lookup and used by the sale", async () => {
  const { member, page, shows, scan } = await openSimulator();
  const fields = { discount_text: "<b>10% off</b>", promotion_code: "TEN" };
  await member.api.post(`/v1/coupons/${(await api.make("coupons", fields)).id}/activate`);
  await scan((await member.showCode()).code);
  assert.ok(await field(page, "<b>10% off</b> (TEN)").isChecked());
  await field(page, "Amount (yen)").fill("900");
  await button(page, "Charge").click();
  await shows("Paid ¥900");
  await field(page, "Points to grant").fill("9");
  await button(page, "Record sale").click();
  await shows("Sale recorded · Points 29");
  await text(page, "No coupon is activated for this brand.").waitFor();
  const past = (await member.api.get("/v1/coupons?tab=past")).body.items;
  assert.equal(past.filter((coupon) => coupon.used_at).length, 1);
});
