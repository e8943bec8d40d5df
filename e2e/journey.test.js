import assert from "node:assert/strict";
import { test } from "node:test";
import { button, field, tab, text } from "./support/browser.js";
import { openPayCode } from "./support/paying.js";
import { scanScreen } from "./support/scanner.js";
import { setStage } from "./support/stage.js";

const { api, newPage, newShopper } = await setStage();

async function follow(start, name) {
  const [opened] = await Promise.all([start.waitForEvent("popup"), button(start, name).click()]);
  return opened;
}

test("from the start page: sign in, register a card, show it, pay at the till, see the receipt", async () => {
  const start = await newPage();
  await start.goto("/demo");
  const [email, password] = await start.locator("code").allTextContents();
  const [cardNumber, pin] = await start.locator("td code").allTextContents();

  const app = await follow(start, "Open the app");
  await button(app, "Sign in").click();
  await field(app, "E-mail").fill(email);
  await field(app, "Password").fill(password);
  await button(app, "Sign in").click();
  await button(app, "Register card").click();
  await field(app, "Card number").fill(cardNumber);
  await field(app, "PIN").fill(pin);
  await button(app, "Register").click();
  await text(app, "¥12,480").waitFor();

  await button(app, "Member card").click();
  await text(app, "Show this at the till").waitFor();
  assert.deepEqual(await scanScreen(app), { Code128: cardNumber });
  await button(app, "Close").click();

  await openPayCode(app);
  const { QRCode: code } = await scanScreen(app);
  const till = await follow(start, "Till simulator");
  await field(till, "Pay code or card number").fill(code);
  await field(till, "Amount (yen)").fill("1280");
  await button(till, "Charge").click();

  await text(app, "Paid").waitFor();
  await text(app, "¥1,280").waitFor();
  await button(app, "Done").click();
  await button(app, "Member card").waitFor();
  await text(app, "¥11,200").waitFor();
});

const namelessControls = (page) =>
  page
    .locator("button, input, textarea, [tabindex='0'], [role=button], [role=tab]")
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((node) => !node.closest("[aria-hidden=true]"))
        .filter(
          (node) => !node.ariaLabel || !(node.role || node.matches("button, input, textarea")),
        )
        .map((node) => node.outerHTML.slice(0, 200)),
    );

test("every screen is reached from Home, and its controls have roles and names", async () => {
  const store = await api.make("stores", { name: "Central Market" });
  await api.make("flyers", { store_id: store.id, title: "New Year sale" });
  await api.make("notices", { title: "Double points", body: "On Saturday only." });
  await api.make("surveys", { title: "About your visit" });
  const { page, member } = await newShopper({ card: {} });
  await member.api.put(`/v1/my-stores/${store.id}`);

  const routes = [
    [["Member card"], "Show this at the till"],
    [["tab Pay", "Approve"], "New code in"],
    [["History"], "All types"],
    [["tab Stores"], "Current location"],
    [["My stores", "Central Market"], "Address"],
    [["Central Market"], "New Year sale"],
    [["tab Coupons"], "Use"],
    [["tab News", "Double points"], "On Saturday only."],
    [["Surveys", "About your visit"], "Submit"],
    [["Refer a friend"], "Your referral code"],
    [["App points"], "App point balance"],
    [["Health"], "Open settings"],
    [["Settings", "Change password"], "New password"],
  ];
  for (const [steps, landmark] of routes) {
    await page.goto("/app/");
    await text(page, /^Updated/).waitFor();
    for (const step of steps) {
      assert.deepEqual(await namelessControls(page), []);
      await (step.startsWith("tab ") ? tab(page, step.slice(4)) : button(page, step)).click();
    }
    await text(page, landmark).waitFor();
    assert.deepEqual(await namelessControls(page), []);
  }
});

test("a row on a list's later page shows a change after going back to it", async () => {
  for (let n = 0; n < 104; n++) await api.make("notices", { title: `Item ${n}`, point_award: 7 });
  const { page } = await newShopper();
  await tab(page, "News").click();
  const oldest = button(page, "Item 0");
  await button(page, "Item 103").hover();
  while (!(await oldest.isVisible()))
    await page.mouse.wheel(0, 600).then(() => page.waitForTimeout(100));
  await oldest.filter({ hasText: "+7 points" }).click();
  await text(page, "You earned 7 app points.").waitFor();
  await button(page, "Back").click();
  await oldest.filter({ hasNotText: "+7 points" }).waitFor();
});
