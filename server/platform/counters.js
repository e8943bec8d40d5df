import { MINUTE } from "./clock.js";
import { refuse } from "./errors.js";

const WINDOW = 15 * MINUTE;

/** Loose, because a mobile carrier puts thousands of shoppers behind one address. */
export const perNetwork = (purpose, ip) => ({ key: [purpose, "network", ip], max: 1000 });

/**
 * Counts one attempt against each `{key, max}`, in a 15-minute window that every instance shares,
 * and refuses with 429 past a maximum. Counting comes before the work, so parallel attempts gain
 * nothing. Returns a function that gives the attempt back, for limits that count only failures.
 * Keys are stored hashed, since they hold e-mail and network addresses.
 */
export async function reserveAttempt({ db, clock, keyedHash }, limits) {
  const taken = [];
  async function giveBack() {
    for (const key of taken) {
      await db.run("update counters set count = count - 1 where key = $1 and count > 0", [key]);
    }
  }
  for (const limit of limits) {
    const key = keyedHash("counter", ...limit.key);
    const counted = await db.run(
      `insert into counters as c (key, count, resets_at) values ($1, 1, $3)
       on conflict (key) do update
         set count = case when c.resets_at <= $2 then 1 else c.count + 1 end,
             resets_at = case when c.resets_at <= $2 then $3 else c.resets_at end
         where c.resets_at <= $2 or c.count < $4`,
      [key, clock.now(), clock.after(WINDOW), limit.max],
    );
    if (!counted) {
      await giveBack();
      throw refuse.rate_limited();
    }
    taken.push(key);
  }
  return giveBack;
}
