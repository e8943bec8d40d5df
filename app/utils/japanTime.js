import words from "../strings/dates";

export const DAY = 24 * 3_600_000;
const NINE_HOURS = 9 * 3_600_000;

// Days and times are Japan's wherever the phone is. Hermes's Intl has bugs on iOS, so none is used.
const isoInJapan = (instant) => new Date(new Date(instant).getTime() + NINE_HOURS).toISOString();

/** `YYYY-MM-DD` for an instant; a date passes through unchanged. */
export const japanDay = (instant = Date.now()) => isoInJapan(instant).slice(0, 10);

/** "09:41" */
export const clockTime = (instant) => isoInJapan(instant).slice(11, 16);

/** "6 Jan", with the year when it is not this one. */
export function shortDate(instant) {
  const [year, month, day] = japanDay(instant).split("-").map(Number);
  return words.date(japanDay().startsWith(year) ? null : year, month, day);
}

/** "6 Jan, 09:41" */
export const dateAndTime = (instant) => words.dateAndTime(shortDate(instant), clockTime(instant));

/** The time alone for today, else the date and time. */
export const recentTime = (instant) =>
  japanDay(instant) === japanDay() ? clockTime(instant) : dateAndTime(instant);

/** "6 Jan – 12 Jan" */
export const dateRange = (from, to) => words.range(shortDate(from), shortDate(to));

/** "2027-01" → "January 2027" */
export const monthTitle = (month) => words.month(...month.split("-").map(Number));
