import { refuse } from "./errors.js";

const TICK_MS = 250;
// A queue shorter than this is a burst, or a few requests behind one slow job.
const LONG_QUEUE = 250;

/**
 * Refuses new requests with 503, before any work is done or attempt counted, while this instance is
 * more than OVERLOAD_MS behind: in its event loop, or in the queue for a database connection.
 * A timer does the measuring, so a request pays for one comparison.
 */
export function shedOverload(app) {
  const { config, db, log } = app.ctx;
  let isOverloaded = false;
  let lastTick = performance.now();
  let lateTicks = 0;
  let queuedAt = null;

  function measure() {
    const now = performance.now();
    // One long pause, such as the embedded engine's vacuum, is over by the time it is seen.
    lateTicks = now - lastTick - TICK_MS > config.OVERLOAD_MS ? lateTicks + 1 : 0;
    lastTick = now;

    // The queue is first in, first out, so standing in it tells how long it is.
    const { waiting } = db.load();
    if (waiting >= LONG_QUEUE && queuedAt === null) {
      queuedAt = now;
      const leave = () => (queuedAt = null);
      db.connection(leave).catch(leave);
    }
    const isQueueStuck = waiting >= LONG_QUEUE && now - queuedAt > config.OVERLOAD_MS;

    const was = isOverloaded;
    isOverloaded = lateTicks >= 2 || isQueueStuck;
    if (isOverloaded && !was) log.warn({ waiting }, "overloaded: refusing new requests");
  }

  let timer;
  app.addHook("onListen", async () => void (timer = setInterval(measure, TICK_MS)));
  app.addHook("onClose", async () => clearInterval(timer));
  const refusal = refuse.unavailable();
  app.addHook("onRequest", (request, reply, done) => done(isOverloaded ? refusal : undefined));
}
