import assert from "node:assert/strict";
import { test } from "node:test";
import { advanceTo } from "../server/testing/days.js";
import { japaneseText, makePdf } from "../server/testing/pdfs.js";
import { button, tab, text } from "./support/browser.js";
import { setStage } from "./support/stage.js";

const { api, server, newPage, newShopper } = await setStage();

const TITLE = "New flyers today";
const pageOf = (page, name) => page.getByRole("img", { name, exact: true });
const pushesOf = async ({ user }) => (await api.get(`/demo/pushes?user_id=${user.id}`)).body.items;

/** Waits until a page's picture has loaded and its box passes `isRight`. */
async function expectBox(page, name, isRight) {
  const picture = await pageOf(page, name).elementHandle();
  await page.waitForFunction((image) => image.naturalWidth > 0, picture);
  for (let tries = 0; !isRight(await picture.boundingBox()); tries++) {
    assert.ok(tries < 300, JSON.stringify(await picture.boundingBox()));
    await page.waitForTimeout(100);
  }
}

const fillsFrame = ({ x, width }) => Math.abs(x) < 1 && Math.abs(width - 390) < 1;

/** Moves fingers, each `[fromX, toX]`, across the middle of the screen. */
async function touch(page, ...fingers) {
  const browser = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    browser.send("Input.dispatchTouchEvent", { type, touchPoints });
  const at = (share) =>
    fingers.map(([from, to], id) => ({ id, x: from + (to - from) * share, y: 420 }));
  await send("touchStart", at(0));
  for (let step = 1; step <= 12; step++) await send("touchMove", at(step / 12));
  await send("touchEnd", []);
}

test("Acceptance check 12: Flyer push", async () => {
  await advanceTo(api, "06:00");
  const store = await api.make("stores", { name: "すみれマート 桜台店" });
  const { page, member } = await newShopper({ card: {} });
  await page.goto(`/app/stores/${store.id}`);
  const tokenSent = page.waitForResponse((reply) => reply.request().method() === "PATCH");
  await page.getByRole("switch", { name: "Save as my store" }).click();
  assert.match((await (await tokenSent).json()).push_token, /^local:/);
  await button(page, "Back").click();
  await api.make("flyers", { store_id: store.id, title: "本日の朝市" });

  await advanceTo(api, "06:55");
  assert.deepEqual(await pushesOf(member), []);
  await advanceTo(api, "07:00");
  await text(page, `See what is new at ${store.name}`).waitFor();
  await button(page, TITLE).click();
  await text(page, "本日の朝市").waitFor();
  await text(page, store.name).waitFor();
  await expectBox(page, "Page 1 of 1", fillsFrame);

  await advanceTo(api, "19:00");
  assert.equal((await pushesOf(member)).length, 1);
  await button(page, "Back").click();
  await button(page, "Member card").waitFor();
  assert.equal(await button(page, TITLE).count(), 0);
});

test("tests can fire into the local gateway, and its notice moves and covers no control", async () => {
  const flyer = await api.make("flyers", { title: "週末セール" });
  const push = { id: "1", kind: "flyer", title: TITLE, body: "…", data: { flyer_id: flyer.id } };
  const { page } = await newShopper({ card: {} });
  // The app is listening once it reads the inbox.
  await page.waitForResponse("**/v1/push/inbox");
  const pay = await tab(page, "Pay").boundingBox();

  await page.evaluate((push) => window.pushGateway.receive(push), push);
  await button(page, TITLE).waitFor();
  assert.deepEqual(await tab(page, "Pay").boundingBox(), pay);
  await button(page, "Member card").click();
  await button(page, TITLE).waitFor({ state: "hidden" });

  await page.evaluate((push) => window.pushGateway.open(push), push);
  await text(page, "週末セール").waitFor();
});

test("a PDF is read by swiping, pinching and tapping, and its original opens outside", async () => {
  const pdf = makePdf([japaneseText("おもて"), japaneseText("うら")]);
  const flyer = await api.make("flyers", { file_url: `data:;base64,${pdf.toString("base64")}` });
  const page = await newPage();
  await page.goto(`/app/flyers/${flyer.id}`);
  await expectBox(page, "Page 1 of 2", fillsFrame);

  await touch(page, [320, 80]);
  await expectBox(page, "Page 2 of 2", fillsFrame);
  await touch(page, [160, 40], [230, 350]);
  await expectBox(page, "Page 2 of 2", ({ width }) => width > 700);
  await touch(page, [20, 380]);
  await touch(page, [20, 380]);
  await touch(page, [20, 380]);
  await expectBox(page, "Page 2 of 2", ({ x, width }) => Math.abs(x) < 1 && width > 700);

  await button(page, "Previous page").click();
  await expectBox(page, "Page 1 of 2", fillsFrame);
  await page.mouse.dblclick(195, 420, { delay: 20 });
  await expectBox(page, "Page 1 of 2", ({ width }) => Math.round(width) === 3 * 390);
  await button(page, "Zoom out").click();
  await button(page, "Zoom out").click();
  await expectBox(page, "Page 1 of 2", fillsFrame);

  const opened = page
    .context()
    .waitForEvent("response", (response) => response.url() === server.url + flyer.file_url);
  await button(page, "Open the original PDF").click();
  assert.equal((await opened).headers()["content-type"], "application/pdf");
});
