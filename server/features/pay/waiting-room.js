import { setTimeout as sleep } from "node:timers/promises";

const POLL_MS = 100;

const CHANGED = `
  select w.place from unnest($1::uuid[], $2::uuid[], $3::integer[])
                      with ordinality as w (card_id, code_id, seen, place)
   where not exists (select from live_pay_codes l
                      where l.card_id = w.card_id and l.code_id = w.code_id and l.declines <= w.seen)`;

/**
 * Where phones wait for their code to change. They hold no connection: one query asks about all of
 * them, so a payment on any instance is heard, and costs the payment nothing as NOTIFY would.
 */
export function createWaitingRoom({ db, clock, log }) {
  const waiters = new Set();
  let polling = null;
  let isClosed = false;

  async function findChanged(asked) {
    const rows = await db.rows(CHANGED, [
      asked.map(({ code }) => code.card_id),
      asked.map(({ code }) => code.id),
      asked.map(({ seen }) => seen),
    ]);
    const now = clock.now();
    return [
      ...rows.map(({ place }) => asked[place - 1]),
      ...asked.filter(({ code }) => code.expires_at <= now),
    ];
  }

  async function pollUntilEmpty() {
    while (waiters.size) {
      await sleep(POLL_MS);
      const asked = [...waiters];
      const changed = await findChanged(asked).catch((err) => {
        // A phone must not go on showing a code whose payment it could not hear of.
        log.warn({ err }, "could not check the pay codes that phones are waiting on");
        return asked;
      });
      for (const waiter of changed) waiter.leave();
    }
    polling = null;
  }

  return {
    get isClosed() {
      return isClosed;
    },

    /**
     * Resolves once a live code ends or has more than `seen` declines, after `seconds`, when
     * `response` closes because the phone has gone, or at shutdown.
     */
    wait: ({ code, seen, seconds, response }) =>
      new Promise((resolve) => {
        if (isClosed) return resolve();
        const waiter = { code, seen, leave };
        const timer = setTimeout(leave, seconds * 1000);
        function leave() {
          clearTimeout(timer);
          waiters.delete(waiter);
          resolve();
        }
        response.once("close", leave);
        waiters.add(waiter);
        polling ??= pollUntilEmpty();
      }),

    async close() {
      isClosed = true;
      for (const waiter of waiters) waiter.leave();
      await polling;
    },
  };
}
