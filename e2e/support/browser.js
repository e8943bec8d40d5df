import { chromium } from "playwright-core";
import { findBrowser } from "./find-browser.js";

export const launchBrowser = (args = []) =>
  chromium.launch({ executablePath: findBrowser(), args: ["--disable-gpu", ...args] });

/** Playwright's context options for an ordinary phone. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  isMobile: true,
  hasTouch: true,
  locale: "en-GB",
  // Far from Japan, so that a time shown in the phone's own zone fails a test.
  timezoneId: "America/Los_Angeles",
};

const visibleByRole = (role) => (page, name) => page.getByRole(role, { name, exact: true });
export const button = visibleByRole("button");
export const tab = visibleByRole("tab");
export const field = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });

/** Visible text: a whole string, or a pattern. Covered screens stay in the page, hidden. */
export const text = (page, wanted) =>
  page.getByText(wanted, { exact: true }).filter({ visible: true }).first();

export const PASSWORD = "a test password";

/** Signs in through the form, in either language, and waits for Home. */
export async function signIn(page, email, password = PASSWORD) {
  await page.goto("/app/sign-in");
  await field(page, /^(E-mail|メールアドレス)$/).fill(email);
  await field(page, /^(Password|パスワード)$/).fill(password);
  await button(page, /^(Sign in|ログイン)$/).click();
  await button(page, /^(Settings|設定)$/).waitFor();
}
