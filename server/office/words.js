import { japanMinute } from "../platform/clock.js";

/** A text in both languages. */
export const say = (en, ja) => ({ en, ja });

export const grouped = (number) => number.toLocaleString("en", { maximumFractionDigits: 8 });

export const yen = (amount) => `${amount < 0 ? "-" : ""}¥${grouped(Math.abs(amount))}`;

/** How a text, number, flag or instant reads on a page. Times are Japan's. */
export function wordIn(language, value) {
  if (value == null) return "";
  if (value instanceof Date) return japanMinute(value);
  if (typeof value === "number") return grouped(value);
  if (typeof value === "boolean")
    return (value ? say("Yes", "はい") : say("No", "いいえ"))[language];
  return typeof value === "object" ? value[language] : value;
}
