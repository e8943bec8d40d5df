import words from "../strings/dates";

export const DAY = 24 * 3_600_000;
const NINE_HOURS = 9 * 3_600_000;

// Days and times are Japan's wherever the phone is. Hermes's Intl has bugs on iOS, so none is used.
const isoInJapan = (instant) => new Date(new Date(instant).getTime() + NINE_HOURS).toISOString();

/** `YYYY-MM-DD` for an instant; a date passes through unchanged. */
export const japanDay = (instant = Date.now()) => isoInJapan(instant).slice(0, 10);

/** "09:41" */
export const clockTime = (instant) => isoInJapan(instant).slice(11, 16);

const isThisYear = (instant) => japanDay(instant).slice(0, 4) === japanDay().slice(0, 4);

/** "6 Jan", with the year when it is not this one. */
export function shortDate(instant, hasYear = !isThisYear(instant)) {
  const [year, month, day] = japanDay(instant).split("-").map(Number);
  return words.date(hasYear ? year : null, month, day);
}

/** "6 Jan, 09:41" */
export const dateAndTime = (instant) => words.dateAndTime(shortDate(instant), clockTime(instant));

/** The time alone for today, else the date and time. */
export const recentTime = (instant) =>
  japanDay(instant) === japanDay() ? clockTime(instant) : dateAndTime(instant);

/** "6 Jan – 12 Jan", perhaps to `endTime`. Both have a year or neither, as one would pass for both. */
export function dateRange(from, to, endTime) {
  const hasYear = !isThisYear(from) || !isThisYear(to);
  const end = shortDate(to, hasYear);
  return words.range(shortDate(from, hasYear), endTime ? words.dateAndTime(end, endTime) : end);
}

/** "2027-01" → "January 2027" */
export const monthTitle = (month) => words.month(...month.split("-").map(Number));
