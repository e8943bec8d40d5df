import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "../server/testing/client.js";
import { button, text } from "./support/browser.js";
import { setStage } from "./support/stage.js";

const { api, newShopper } = await setStage();

const toggle = (page, name, checked) => page.getByRole("switch", { name, exact: true, checked });

async function openSettings(fields) {
  const shopper = await newShopper(fields);
  await button(shopper.page, "Settings").click();
  await toggle(shopper.page, "Flyers").waitFor();
  return shopper;
}

const confirm = (page, name) => button(page.getByRole("dialog"), name).click();

async function askAndConfirm(page, name) {
  await button(page, name).click();
  await confirm(page, name);
}

async function switchOff(page, name) {
  const isItsSave = (response) => response.request().postData()?.includes("notify_");
  await Promise.all([page.waitForResponse(isItsSave), toggle(page, name).click()]);
}

test("each toggle is saved by itself, and one that fails moves back and says so", async () => {
  const { page, member } = await openSettings();
  await switchOff(page, "Flyers");
  await switchOff(page, "Coupons");
  await api.put("/demo/faults", { fail: "error", path: "/v1/me" });
  await switchOff(page, "News");
  await text(page, /busy or unavailable/).waitFor();
  await toggle(page, "News", true).waitFor();

  await api.put("/demo/faults", {});
  await page.reload();
  await toggle(page, "Coupons", false).waitFor();
  const { notify_flyers, notify_news, notify_coupons } = (await member.api.get("/v1/me")).body;
  assert.deepEqual([notify_flyers, notify_news, notify_coupons], [false, true, false]);
});

test("signing out everywhere ends the other phone's session too", async () => {
  const { page, member } = await openSettings();
  await askAndConfirm(page, "Sign out everywhere");
  await text(page, "Welcome back").waitFor();
  assertRefused(await member.api.get("/v1/me"), 401, "unauthorized");
});

test("signing out offline keeps no token, and ends the session once the network is back", async () => {
  const { page, member } = await openSettings();
  await button(page, "Allow notifications").click();
  await button(page, "Allow notifications").waitFor({ state: "hidden" });
  const { token } = await page.evaluate(() => JSON.parse(localStorage.session).value);
  await page.context().setOffline(true);
  await askAndConfirm(page, "Sign out");
  await page.waitForFunction((gone) => !JSON.stringify(localStorage).includes(gone), token);
  assert.match((await api.as(token).get("/v1/me")).body.push_token, /^local:/);

  await Promise.all([page.waitForResponse("/v1/auth/revoke"), page.context().setOffline(false)]);
  assertRefused(await api.as(token).get("/v1/me"), 401, "unauthorized");
  assert.equal((await member.api.get("/v1/me")).body.push_token, null);
});

test("deletion says what stays on the card, can be tried again, and wipes the phone", async () => {
  const { page, member } = await openSettings({ card: { balance_yen: 7531 } });
  const stored = () => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  const { user, card } = member;
  const traces = [user.id, user.email, card.card_number, "balance_yen"];
  await page.waitForFunction(
    (number) => JSON.stringify([localStorage, sessionStorage]).includes(number),
    card.card_number,
  );

  await api.put("/demo/faults", { fail: "error", path: "/v1/me" });
  await askAndConfirm(page, "Delete account");
  await text(page, /balance and loyalty points stay on it/).waitFor();
  await text(page, /busy or unavailable/).waitFor();
  await api.put("/demo/faults", {});
  await confirm(page, "Delete account");
  await text(page, "Your account has been deleted.").waitFor();

  const left = await stored();
  assert.deepEqual(
    traces.filter((trace) => left.includes(trace)),
    [],
  );
  assertRefused(await member.api.get("/v1/me"), 401, "unauthorized");
});

test("a deletion whose reply is lost ends as a deletion", async () => {
  const { page, member } = await openSettings();
  await page.route("/v1/me", async (route) => {
    if (route.request().method() !== "DELETE") return route.continue();
    await route.fetch();
    await route.abort();
  });
  await askAndConfirm(page, "Delete account");
  await text(page, "Your account has been deleted.").waitFor();
  assertRefused(await member.api.get("/v1/me"), 401, "unauthorized");
});

test("a deletion refused for an ended session is not announced as done", async () => {
  const { page, member } = await openSettings();
  await page.route("/v1/me", async (route) => {
    if (route.request().method() === "DELETE") {
      await member.api.post("/v1/auth/sign-out", { everywhere: true });
    }
    await route.continue();
  });
  await askAndConfirm(page, "Delete account");
  await text(page, "Your session has ended. Please sign in again.").waitFor();
  assert.equal(await text(page, "Your account has been deleted.").count(), 0);
});
