import assert from "node:assert/strict";
import { test } from "node:test";
import { button, field, tab, text } from "./support/browser.js";
import { setStage } from "./support/stage.js";

const { api, newPage } = await setStage();

const storeCards = (page) => page.getByRole("button", { name: /^すみれ/ });

async function openStores(options) {
  const page = await newPage(options);
  await page.goto("/app/stores");
  return page;
}

const at = (latitude, longitude) => ({
  geolocation: { latitude, longitude },
  permissions: ["geolocation"],
});

test("a guest finds the nearest store and reads its page, flyer and notice", async () => {
  const store_id = "outdoor-ueno";
  await api.make("flyers", { store_id, title: "冬のキャンプ特集" });
  await api.make("notices", { store_id, title: "棚卸しのお知らせ", body: "月曜は18時閉店です。" });
  const page = await newPage(at(35.7141234, 139.7801234));
  const asked = page.waitForRequest(/\/v1\/stores/);
  await page.goto("/app/stores");
  assert.equal(new URL((await asked).url()).search, "?lat=35.714&lng=139.78");
  await text(page, "220 m").waitFor();
  await button(page, "すみれアウトドア 上野店").click();

  await text(page, "10:00〜20:00").waitFor();
  await text(page, /^Not accepted/).waitFor();
  await text(page, /^Sign in and register/).waitFor();
  assert.ok(await page.getByRole("switch", { name: "Save as my store" }).isDisabled());

  await page.getByRole("button", { name: "冬のキャンプ特集" }).click();
  await page.waitForURL(/flyers/);
  await button(page, "Back").click();
  await page.getByRole("button", { name: "棚卸しのお知らせ" }).click();
  await text(page, "月曜は18時閉店です。").waitFor();
});

test("far from any store, the prefecture search is offered", async () => {
  const page = await openStores(at(51.5, 0));
  await text(page, "No stores within 30 km").waitFor();
  await button(page, "Search by prefecture").click();
  await button(page, "Hokkaido").waitFor();
});

test("without location, a guest searches by prefecture and then by brand", async () => {
  const page = await openStores({ permissions: [] });
  await button(page, "Use my location").click();
  await text(page, "Location is not allowed").waitFor();
  await button(page, "Search by prefecture").click();
  await button(page, "Osaka").click();
  await button(page, "すみれマート 梅田店").waitFor();
  assert.equal(await storeCards(page).count(), 3);

  await tab(page, "すみれドラッグ").click();
  await button(page, "すみれマート 梅田店").waitFor({ state: "hidden" });
  await button(page, "すみれドラッグ 梅田店").waitFor();
  await tab(page, "すみれペット").click();
  await text(page, "No stores found").waitFor();

  await button(page, "Change prefecture").click();
  await button(page, "Okinawa").click();
  await button(page, "すみれマート 那覇店").waitFor();
});

test("free text is sought once typing pauses, and recovers from a failure", async () => {
  const page = await newPage();
  const sought = [];
  page.on("request", (request) => sought.push(...new URL(request.url()).searchParams.getAll("q")));
  await page.clock.install();
  await page.goto("/app/stores");
  await tab(page, "Free text").click();
  const input = field(page, "Store name or city");
  await input.waitFor();
  await page.clock.pauseAt(Date.now() + 3_600_000);
  for (const typed of ["ど", "どらっぐ", "どらっぐ　渋谷"]) await input.fill(typed);
  await page.clock.resume();
  await button(page, "すみれドラッグ 渋谷店").waitFor();
  assert.deepEqual(sought, ["どらっぐ　渋谷"]);

  await input.fill("%");
  await text(page, "No stores found").waitFor();
  await api.put("/demo/faults", { fail: "error" });
  await input.fill("那覇市");
  await button(page, "Try again").waitFor();
  await api.put("/demo/faults", {});
  await button(page, "すみれマート 那覇店").waitFor();
});

test("the three ways to search share one line on the narrowest phone", async () => {
  const page = await newPage({ viewport: { width: 320, height: 568 } });
  await page.goto("/app/stores");
  const topOf = async (name) => (await tab(page, name).boundingBox()).y;
  assert.equal(await topOf("Free text"), await topOf("Current location"));
});
