import assert from "node:assert/strict";
import { test } from "node:test";
import { button, tab, text } from "./support/browser.js";
import { couponCard } from "./support/coupon-card.js";
import { setStage } from "./support/stage.js";

const { server, api, newShopper } = await setStage();

const endingSoon = (title) =>
  api.make("coupons", { title, valid_to: server.ctx.clock.after(3.6e6) });

async function openCoupons(fields) {
  const shopper = await newShopper(fields);
  await tab(shopper.page, "Coupons").click();
  return shopper;
}

test("Acceptance check 1: Card-only prompt", async () => {
  await endingSoon("Only with a card");
  const { page } = await openCoupons();
  await text(page, "Your member card is needed").waitFor();
  assert.ok(await button(page, "Register card").isVisible());
  assert.equal(await page.getByText("Only with a card").count(), 0);
  assert.equal(await button(page, "Use").count(), 0);
});

test("Acceptance check 10: Coupon activation", async () => {
  const { id } = await endingSoon("Eggs");
  const { page, member } = await openCoupons({ card: {} });
  let activations = 0;
  page.on("request", (request) => (activations += request.url().endsWith("/activate")));
  const card = couponCard(page, "Eggs");
  await button(card, "Use").click();
  await button(card, "Activated").click({ force: true });
  await page.reload();
  assert.ok(await button(card, "Activated").isDisabled());
  assert.equal(activations, 1);
  const { items } = (await member.api.get("/v1/coupons")).body;
  assert.deepEqual(
    items.filter((coupon) => coupon.activated_at).map((coupon) => coupon.id),
    [id],
  );
});

test("a failed Use can be retried, and used and expired coupons move to the other tab", async () => {
  const [milk] = [await endingSoon("Milk"), await endingSoon("Bread")];
  const { page, member } = await openCoupons({ card: {} });
  await api.put("/demo/faults", { fail: "error", path: `/v1/coupons/${milk.id}` });
  await button(couponCard(page, "Milk"), "Use").click();
  await couponCard(page, "Milk").getByRole("alert").waitFor();
  await api.put("/demo/faults", {});
  await button(couponCard(page, "Milk"), "Use").click();
  await button(page, "Activated").waitFor();

  const store = await api.make("stores");
  const till = api.as((await api.make("terminals", { store_id: store.id })).key);
  const { card_token, coupons } = (await till.post("/till/v1/lookups", member.card)).body;
  const coupon_ids = coupons.map(({ id }) => id);
  await till.post("/till/v1/sales", { request_id: "1", card_token, coupon_ids, points: 0 });
  await api.advance(3600);
  await button(couponCard(page, "Bread"), "Use").click();
  await text(page.getByRole("dialog"), "This coupon is not available now.").waitFor();
  await button(page, "OK").click();
  await tab(page, "Used").click();
  await text(couponCard(page, "Milk"), /^Used on /).waitFor();
  await text(couponCard(page, "Bread"), "Expired").waitFor();
});
