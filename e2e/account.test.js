import assert from "node:assert/strict";
import { test } from "node:test";
import { button, field, PASSWORD, signIn, text } from "./support/browser.js";
import { setStage } from "./support/stage.js";

const { api, newPage, newShopper } = await setStage();

const mailTo = async (email) => (await api.get(`/demo/mail?to=${email}`)).body.items[0];

async function askForLink(email) {
  const page = await newPage();
  await page.goto("/app/");
  await button(page, "Create an account").click();
  await field(page, "E-mail").fill(email);
  await button(page, "Send me a link").click();
  await field(page, "8-digit code").waitFor();
  return page;
}

test("a new shopper signs up by code, sets a password, signs out and signs in with it", async () => {
  const page = await askForLink("first@example.com");
  await field(page, "8-digit code").fill("１２３");
  await button(page, "Sign in").click();
  await text(page, "The code has 8 digits.").waitFor();
  await field(page, "8-digit code").fill((await mailTo("first@example.com")).code);
  await text(page, "The code has 8 digits.").waitFor({ state: "hidden" });
  await button(page, "Sign in").click();

  await button(page, "Set a password").click();
  await button(page, "Save").click();
  await text(page, "Use 8 to 128 characters.").waitFor();
  await field(page, "New password").fill(PASSWORD);
  await text(page, "Use 8 to 128 characters.").waitFor({ state: "hidden" });
  await button(page, "Save").click();
  await button(page, "Done").click();
  await button(page, "Settings").click();
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), "Sign out").click();
  await text(page, "Welcome back").waitFor();

  await signIn(page, "first@example.com");
  await page.reload();
  await button(page, "Register card").waitFor();
});

test("a guest signs up from the prompt, and a new mail clears the refused code", async () => {
  const page = await newPage();
  await page.goto("/app/card/pay");
  await button(page, "Create an account").click();
  await field(page, "E-mail").fill("again@example.com");
  await button(page, "Send me a link").click();
  await field(page, "8-digit code").fill("00000000");
  await button(page, "Sign in").click();
  await text(page, /^That link or code is wrong/).waitFor();
  await button(page, "Send again").click();
  await text(page, "We sent a new link and code.").waitFor();
  assert.equal(await text(page, /^That link or code is wrong/).count(), 0);
  assert.equal(await field(page, "8-digit code").inputValue(), "");
});

test("a link signs in unasked only on the phone that asked for it", async () => {
  const page = await askForLink("asker@example.com");
  const { link } = await mailTo("asker@example.com");

  const stranger = await newPage();
  await stranger.goto(link);
  await text(stranger, /This phone did not ask for that link/).waitFor();
  const lured = await askForLink("lured@example.com");
  await lured.goto(link);
  await text(lured, /That link or code is wrong/).waitFor();

  await page.goto(link);
  await button(page, "Settings").click();
  await text(page, "asker@example.com").waitFor();
});

test("a wrong password is explained in Japanese and keeps what was typed", async () => {
  const page = await newPage({ locale: "ja-JP" });
  await page.goto("/app/sign-in");
  await field(page, "メールアドレス").fill("nobody@example.com");
  await field(page, "パスワード").fill("not the password");
  await button(page, "ログイン").click();
  await text(page, "メールアドレスまたはパスワードが正しくありません。").waitFor();
  assert.equal(await field(page, "メールアドレス").inputValue(), "nobody@example.com");
});

test("a guest reaches Home and is asked to sign in for the member card", async () => {
  const page = await newPage();
  await page.goto("/app/");
  await button(page, "Browse as a guest").click();
  await button(page, "Member card").click();
  await text(page, "For members").waitFor();
  await button(page, "Sign in").click();
  await field(page, "Password").waitFor();
});

test("a failing server signs nobody out, and a 401 does", async () => {
  const { page, member } = await newShopper({ card: { balance_yen: 12_480 } });
  await text(page, "¥12,480").waitFor();
  await api.put("/demo/faults", { fail: "error" });
  await page.reload();
  await text(page, /may be out of date/).waitFor();
  await text(page, "¥12,480").waitFor();

  await api.put("/demo/faults", {});
  await member.api.post("/v1/auth/sign-out", { everywhere: true });
  await text(page, "Your session has ended. Please sign in again.").waitFor();
  assert.deepEqual(await page.evaluate(() => Object.keys(localStorage)), []);
});

test("an old session confirms itself by mail before it sets a password", async () => {
  const { page, member } = await newShopper();
  await api.advance(16 * 60);
  await button(page, "Settings").click();
  await button(page, "Change password").click();
  await field(page, "New password").fill("a newer password");
  await button(page, "Save").click();
  await button(page, "Confirm by e-mail").click();
  await field(page, "8-digit code").waitFor();
  await field(page, "8-digit code").fill((await mailTo(member.user.email)).code);
  await button(page, "Sign in").click();
  await button(page, "Save").click();
  await text(page, "Your password is saved.").waitFor();
});

test("on a desktop the preview is as wide as a phone", async () => {
  const page = await newPage({
    viewport: { width: 1280, height: 800 },
    isMobile: false,
    hasTouch: false,
  });
  await page.goto("/app/");
  assert.ok((await button(page, "Sign in").boundingBox()).width < 400);
});
