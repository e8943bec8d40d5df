import { button, tab, text } from "./browser.js";

export const DIGITS = /^(\d{4} ){5}\d{4}$/;

/** The pay code's digits, once some other than `earlier` are on screen. */
export async function shownCode(page, earlier) {
  const spaced = earlier?.match(/\d{4}/g).join(" ");
  const digits = text(page, DIGITS).filter({ hasNotText: spaced });
  return (await digits.textContent()).replaceAll(" ", "");
}

/** From Home, in either language: opens the pay code, passes the lock and gives the digits. */
export async function openPayCode(page) {
  await tab(page, /^(Pay|支払う)$/).click();
  await button(page, /^(Approve|承認)$/).click();
  return shownCode(page);
}
