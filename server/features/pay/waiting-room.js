import { setTimeout as sleep } from "node:timers/promises";

const POLL_MS = 100;

// The codes that have ended, or been declined, since their waiters read them.
const CHANGED = `
  select w.place, l.declines
    from unnest($1::uuid[], $2::uuid[], $3::integer[]) with ordinality as w (card_id, code_id, declines, place)
    left join live_pay_codes l using (card_id, code_id)
   where l.declines is distinct from w.declines`;

// The driver would escape each of thousands of values, and ids and counts need none.
const arrayOf = (waiters, valueOf) => `{${waiters.map(valueOf)}}`;

/**
 * Where phones wait for their code to change. They hold no connection: one query asks about all of
 * them, so a payment on any instance is heard, and costs the payment nothing as NOTIFY would.
 */
export function createWaitingRoom({ db, clock, log }) {
  const waiters = new Set();
  let polling = null;
  let isClosed = false;

  async function poll(asked) {
    const askedAt = performance.now();
    const rows = await db.rows(CHANGED, [
      arrayOf(asked, ({ code }) => code.card_id),
      arrayOf(asked, ({ code }) => code.id),
      arrayOf(asked, ({ code }) => code.declines.length),
    ]);
    const changes = new Map(rows.map(({ place, declines }) => [asked[place - 1], declines]));
    const now = clock.now().getTime();
    for (const waiter of asked) {
      const declines = changes.get(waiter);
      const hasEnded = declines === null || waiter.code.expires_at.getTime() <= now;
      if (hasEnded || declines > waiter.seen) waiter.leave(false);
      else if (waiter.until <= askedAt) waiter.leave(!changes.has(waiter));
    }
  }

  async function pollUntilEmpty() {
    while (waiters.size) {
      await sleep(POLL_MS);
      const asked = [...waiters];
      await poll(asked).catch((err) => {
        // A phone must not go on showing a code whose payment it could not hear of.
        log.warn({ err }, "could not check the pay codes that phones are waiting on");
        for (const waiter of asked) waiter.leave(false);
      });
    }
    polling = null;
  }

  return {
    get isClosed() {
      return isClosed;
    },

    /**
     * Resolves once a live code ends or has more than `seen` declines, at the first poll after
     * `seconds`, when `response` closes because the phone has gone, or at shutdown. It gives true
     * if that poll has just found the code as it was, so that it need not be read again.
     */
    wait: ({ code, seen, seconds, response }) =>
      new Promise((resolve) => {
        if (isClosed) return resolve(false);
        const waiter = { code, seen, until: performance.now() + seconds * 1000, leave };
        function leave(isUnchanged) {
          waiters.delete(waiter);
          resolve(isUnchanged);
        }
        response.on("close", () => leave(false));
        waiters.add(waiter);
        polling ??= pollUntilEmpty();
      }),

    async close() {
      isClosed = true;
      for (const waiter of waiters) waiter.leave(false);
      await polling;
    },
  };
}
