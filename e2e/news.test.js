import assert from "node:assert/strict";
import { test } from "node:test";
import { withdrawNotice } from "../server/features/news/index.js";
import { button, tab, text } from "./support/browser.js";
import { setStage } from "./support/stage.js";

const { server, api, newPage, newShopper } = await setStage();

const eventsOf = async (member) =>
  (await member.api.get("/v1/points/events")).body.items.map((event) => [
    event.source,
    event.amount,
  ]);

test("Acceptance check 6: News award once", async () => {
  const notice = await api.make("notices", { title: "Strawberry week", point_award: 4 });
  const { page, member } = await newShopper();
  await tab(page, "News").click();
  await text(page, /\+4 points$/).waitFor();
  await button(page, notice.title).click();
  await text(page, "You earned 4 app points.").waitFor();
  await button(page, "Back").click();
  await button(page, notice.title).waitFor();
  await text(page, /\+4 points$/).waitFor({ state: "hidden" });

  await button(page, notice.title).click();
  await text(page, notice.body).waitFor();
  await page.reload({ waitUntil: "networkidle" });
  await text(page, notice.body).waitFor();
  assert.equal(await text(page, /You earned/).count(), 0);
  assert.deepEqual(await eventsOf(member), [["news_read", 4]]);
});

test("an award that fails is shown, and is earned on a second try", async () => {
  const notice = await api.make("notices", { point_award: 2 });
  const { page, member } = await newShopper();
  await api.put("/demo/faults", { fail: "error", path: `/v1/news/${notice.id}/read` });
  await page.goto(`/app/news/${notice.id}`);
  await text(page, /not confirmed yet/).waitFor();
  await api.put("/demo/faults", {});
  await button(page, "Try again").click();
  await text(page, "You earned 2 app points.").waitFor();
  assert.deepEqual(await eventsOf(member), [["news_read", 2]]);
});

test("a guest reads a notice with its picture, until it is withdrawn", async () => {
  const { image_url } = (await api.get("/v1/news")).body.items.find((item) => item.image_url);
  const notice = await api.make("notices", { title: "Sale", body: "<b>Half</b> price", image_url });
  const page = await newPage();
  await page.goto("/app/");
  await button(page, "Browse as a guest").click();
  await tab(page, "News").click();
  await button(page, notice.title).click();
  await text(page, notice.body).waitFor();
  await button(page, "Sign in to earn points for reading").waitFor();
  const picture = page.locator(`img[src$="${image_url}"]`).filter({ visible: true });
  await picture.evaluate((image) => image.decode());

  await withdrawNotice(server.ctx, notice.id);
  await page.reload();
  await text(page, "This notice is no longer available").waitFor();
});
