import { DateTime } from "luxon";

export const JAPAN = "Asia/Tokyo";
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The one source of time. It reaches SQL as a parameter, so the demo and tests can move it. */
export function createClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    /** The instant `ms` from now; negative for the past. */
    after: (ms) => new Date(Date.now() + offset + ms),
    advance(ms) {
      offset += ms;
    },
  };
}

export const inJapan = (instant) => DateTime.fromJSDate(instant, { zone: JAPAN });

/** An instant as `YYYY-MM-DD HH:mm` in Japan, which has no summer time. */
export const japanMinute = (instant) =>
  new Date(instant.getTime() + 9 * HOUR).toISOString().slice(0, 16).replace("T", " ");

/** The `YYYY-MM-DD` that an instant falls on in Japan. */
export const japanDate = (instant) => japanMinute(instant).slice(0, 10);

/** The instants `[start, end)` of a Japanese "day" or "month" written in ISO form. */
export function japanSpan(iso, unit) {
  const start = DateTime.fromISO(iso, { zone: JAPAN }).startOf(unit);
  return [start.toJSDate(), start.plus({ [unit]: 1 }).toJSDate()];
}
