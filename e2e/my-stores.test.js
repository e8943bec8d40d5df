import assert from "node:assert/strict";
import { test } from "node:test";
import { button, text } from "./support/browser.js";
import { setStage } from "./support/stage.js";

const { api, newShopper } = await setStage();

const MARKETS = ["supermarket-shibuya", "supermarket-ueno", "supermarket-toyosu"];
const [SHIBUYA, UENO, TOYOSU] = ["渋谷", "上野", "豊洲"].map((town) => `すみれマート ${town}店`);

const toggle = (page, state) => page.getByRole("switch", { name: "Save as my store", ...state });
const savedIds = async (member) =>
  (await member.api.get("/v1/my-stores")).body.items.map(({ id }) => id);

async function shopperWith(storeIds, path) {
  const { page, member } = await newShopper({ card: {} });
  for (const id of storeIds) await member.api.put(`/v1/my-stores/${id}`);
  await page.goto(`/app/${path}`);
  return { page, member };
}

async function turn(page, checked) {
  await toggle(page).click();
  await toggle(page, { checked, disabled: false }).waitFor();
}

/** Waits until the stores stand in this order and can be moved again. */
async function expectOrder(page, names) {
  for (const [index, name] of names.entries()) {
    await page
      .getByRole("button", { name: /^すみれマート/ })
      .nth(index)
      .and(button(page, name))
      .waitFor();
  }
  await page.getByRole("button", { name: `Move ${names[0]} down`, disabled: false }).waitFor();
}

test("Acceptance check 4: My-store limit", async () => {
  const { page, member } = await shopperWith(MARKETS, "stores/supermarket-shinjuku");
  await text(page, /^You have already saved 3 stores of this brand/).waitFor();
  assert.ok(await toggle(page).isDisabled());

  await page.goto("/app/stores/drugstore-shinjuku");
  await turn(page, true);
  assert.deepEqual(await savedIds(member), [...MARKETS, "drugstore-shinjuku"]);
});

test("a fourth store that only the server knows of is refused in its words", async () => {
  const { page, member } = await shopperWith(MARKETS.slice(1), "stores/supermarket-shinjuku");
  await toggle(page, { disabled: false }).waitFor();
  await member.api.put(`/v1/my-stores/${MARKETS[0]}`);
  await toggle(page).click();
  await text(page.getByRole("dialog"), /^You can save up to 3 stores per brand/).waitFor();
  await button(page, "OK").click();
  await text(page, /^You have already saved 3/).waitFor();
  await toggle(page, { checked: false, disabled: true }).waitFor();
});

test("Acceptance check 5: My-store award once", async () => {
  const { page, member } = await shopperWith([], "stores/pet-toyosu");
  const events = async () =>
    (await member.api.get("/v1/points/events")).body.items.map((e) => [e.source, e.amount]);
  await turn(page, true);
  await text(page, "You earned 1 app point.").waitFor();
  assert.deepEqual(await events(), [["my_store", 1]]);

  await turn(page, false);
  assert.deepEqual(await savedIds(member), []);
  await turn(page, true);
  assert.deepEqual(await savedIds(member), ["pet-toyosu"]);
  assert.equal(await text(page, /You earned/).count(), 0);
  assert.deepEqual(await events(), [["my_store", 1]]);
});

test("with no card, saving is disabled with its reason and My stores asks for a card", async () => {
  const { page } = await newShopper();
  await page.goto("/app/stores/pet-toyosu");
  await text(page, "Register your member card to save stores.").waitFor();
  assert.ok(await toggle(page).isDisabled());
  await page.goto("/app/my-stores");
  await button(page, "Register card").waitFor();
});

test("buttons reorder within a brand, and an order that cannot be saved is taken back", async () => {
  const { page, member } = await shopperWith([...MARKETS, "pet-toyosu"], "my-stores");
  await button(page, `Move ${TOYOSU} up`).click();
  await expectOrder(page, [SHIBUYA, TOYOSU, UENO]);
  await button(page, `Move ${SHIBUYA} down`).click();
  await expectOrder(page, [TOYOSU, SHIBUYA, UENO]);
  assert.ok(await button(page, `Move ${UENO} down`).isDisabled());
  assert.deepEqual(await savedIds(member), [MARKETS[2], MARKETS[0], MARKETS[1], "pet-toyosu"]);

  await api.put("/demo/faults", { fail: "error", path: "/v1/my-store-order" });
  await button(page, `Move ${UENO} up`).click();
  await text(page, "My stores did not change").waitFor();
  await button(page, "OK").click();
  await expectOrder(page, [TOYOSU, SHIBUYA, UENO]);
});

test("a finger drags a store down and up", async () => {
  const { page, member } = await shopperWith(MARKETS, "my-stores");
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    browser.send("Input.dispatchTouchEvent", { type, touchPoints });

  async function drag(id, ontoId) {
    const [from, to] = await Promise.all(
      [id, ontoId].map((store) => page.getByTestId(`grip ${store}`).boundingBox()),
    );
    const along = (share) => ({ x: from.x + 20, y: from.y + 20 + (to.y - from.y) * share });
    await touch("touchStart", along(0));
    for (let step = 1; step <= 10; step++) await touch("touchMove", along(step / 10));
    await touch("touchEnd");
  }

  await expectOrder(page, [SHIBUYA, UENO, TOYOSU]);
  await drag(MARKETS[0], MARKETS[2]);
  await expectOrder(page, [UENO, TOYOSU, SHIBUYA]);
  await drag(MARKETS[2], MARKETS[1]);
  await expectOrder(page, [TOYOSU, UENO, SHIBUYA]);
  assert.deepEqual(await savedIds(member), MARKETS.toReversed());
});

test("the list outlasts the connection, and removing the last store leads to the search", async () => {
  const { page, member } = await shopperWith([MARKETS[0]], "my-stores");
  await button(page, SHIBUYA).waitFor();
  await api.put("/demo/faults", { fail: "error" });
  await page.reload();
  await text(page, /may be out of date/).waitFor();
  await button(page, `Remove ${SHIBUYA}`).click();
  await button(page, "Remove").click();
  await page.getByRole("dialog").getByRole("alert").waitFor();

  await api.put("/demo/faults", {});
  await button(page, "Remove").click();
  await text(page, "No stores saved yet").waitFor();
  assert.deepEqual(await savedIds(member), []);
  await button(page, "Find a store").click();
  await button(page, "Search by prefecture").waitFor();
});
