import assert from "node:assert/strict";
import { test } from "node:test";
import { inJapan } from "../server/platform/clock.js";
import { assertRefused } from "../server/testing/client.js";
import { button, field, text } from "./support/browser.js";
import { setStage } from "./support/stage.js";

const { api, newShopper } = await setStage();

const japanTime = (instant) => inJapan(new Date(instant)).toFormat("HH:mm");

async function openForm(options) {
  const card = await api.make("cards", { pin: "7391", balance_yen: 12_480, points: 1260 });
  const { page, member } = await newShopper({}, options);
  await button(page, "Register card").click();
  return { page, member, card, number: field(page, "Card number") };
}

async function enterPin(page, pin) {
  await field(page, "PIN").fill(pin);
  await button(page, "Register").click();
}

/** The field's text, with a bar at the caret. */
const withCaret = (input) =>
  input.evaluate(({ value, selectionEnd: at }) => `${value.slice(0, at)}|${value.slice(at)}`);

test("Acceptance check 3: Balance display", async () => {
  const { page, card, number } = await openForm();
  await number.click();
  await page.keyboard.type(card.card_number + card.pin);
  const before = (await api.get("/demo/clock")).body.now;
  await button(page, "Register").click();

  await text(page, "Your card is registered and ready to use.").waitFor();
  assert.ok(await text(page, "¥12,480").isVisible());
  assert.ok(await text(page, "1,260").isVisible());
  const shown = (await text(page, /^Updated /).textContent()).slice(-5);
  assert.ok([before, (await api.get("/demo/clock")).body.now].map(japanTime).includes(shown));

  await api.put("/demo/faults", { fail: "hang" });
  await page.reload();
  await button(page, "Member card").click();
  await field(page, "Member barcode").waitFor();
});

test("editing in the middle keeps the caret, and a paste is tidied before it is judged", async () => {
  const { page, number } = await openForm();
  await number.pressSequentially("1111111111");
  await number.evaluate((input) => input.setSelectionRange(3, 3));
  for (const [key, expected] of [
    ["7", "1117| 1111 111"],
    ["8", "1117 8|111 1111"],
    ["x", "1117 8|111 1111"],
    ["Backspace", "1117| 1111 111"],
    ["Delete", "1117 |1111 111"],
    ["Backspace", "1117| 1111 111"],
    ["Backspace", "111|1 1111 11"],
  ]) {
    await page.keyboard.press(key);
    assert.equal(await withCaret(number), expected, key);
  }

  await number.fill("　００２９ー１０００ － ２０００‐３００３ ４");
  await text(page, "A card number has 16 digits. This has 17.").waitFor();
  await page.keyboard.press("Backspace");
  assert.equal(await withCaret(number), "0029 1000 2000 3003|");
});

test("nothing is rewritten while an IME composes", async () => {
  const { page, number } = await openForm();
  await number.click();
  const ime = await page.context().newCDPSession(page);
  const keys = "００２９ー１０００ー２０００ー３００３";
  for (let count = 1; count <= keys.length; count++) {
    const composed = { text: keys.slice(0, count), selectionStart: count, selectionEnd: count };
    await ime.send("Input.imeSetComposition", composed);
    assert.equal(await number.inputValue(), composed.text);
  }
  await ime.send("Input.insertText", { text: keys });
  await page.keyboard.type("12");
  assert.equal(await number.inputValue(), "0029 1000 2000 3003");
  assert.equal(await field(page, "PIN").inputValue(), "12");
});

test("in the room that a keyboard leaves, the PIN, its refusal and the button are in view", async () => {
  const { page, card, number } = await openForm({ viewport: { width: 320, height: 340 } });
  await number.fill(card.card_number);
  await page.keyboard.type("0000");
  await button(page, "Register").click();
  const refusal = await text(page, /4 tries left/).elementHandle();
  const footer = await button(page, "Register").boundingBox();
  assert.ok(footer.y + footer.height <= 340);
  await page.waitForFunction(
    ([element, limit]) => element.getBoundingClientRect().bottom <= limit,
    [refusal, footer.y],
  );
  assert.ok((await field(page, "PIN").boundingBox()).y > 60);
});

test("a browser with no camera is told so, and typing is one tap away", async () => {
  const { page, number } = await openForm();
  await page.evaluate(() => (navigator.mediaDevices.enumerateDevices = async () => []));
  await button(page, "Scan barcode").click();
  await text(page, "No camera is available").waitFor();
  await button(page, "Type the number instead").click();
  await number.waitFor();
});

test("Acceptance check 2: Card lockout", async () => {
  const { page, member, card, number } = await openForm();
  await number.fill(card.card_number);
  for (const left of ["4 tries", "3 tries", "2 tries", "1 try"]) {
    await enterPin(page, "0000");
    await text(page, `The number or PIN is not right. ${left} left.`).waitFor();
    assert.equal(await field(page, "PIN").inputValue(), "");
  }
  await enterPin(page, "0000");
  await text(page, "Registration is locked").waitFor();

  const { lock_until } = assertRefused(await member.api.post("/v1/card", card), 423, "locked");
  await page.reload();
  await text(page, `Unlocks at ${japanTime(lock_until)}`).waitFor();
  assert.equal(await button(page, "Register").count(), 0);

  await api.advance(1800);
  await number.fill(card.card_number);
  await enterPin(page, card.pin);
  await text(page, "¥12,480").waitFor();
});
