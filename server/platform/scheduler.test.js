import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startServer } from "../testing/servers.js";
import { DAY, inJapan, MINUTE } from "./clock.js";
import { createScheduler } from "./scheduler.js";

const { ctx, close } = await startServer({ live: true, settings: { LOG_LEVEL: "silent" } });
after(close);

test("a slot runs once across schedulers, from its first instant, and again after a failure", async () => {
  const slots = [];
  let isBroken = false;
  async function run(ctx, slot) {
    if (isBroken) throw new Error("broken");
    slots.push(inJapan(slot).toFormat("HH:mm:ss"));
  }
  const schedulers = [1, 2, 3].map(() =>
    createScheduler(ctx, [{ name: "morning", cron: "0 7 * * *", run }]),
  );
  const runAll = () => Promise.all(schedulers.map((scheduler) => scheduler.runDue()));

  await runAll();
  await runAll();
  assert.deepEqual(slots, ["07:00:00"]);

  const now = inJapan(ctx.clock.now());
  const nextSeven = now.minus({ hours: 7 }).startOf("day").plus({ days: 1, hours: 7 });
  ctx.clock.advance(nextSeven - now);
  await runAll();
  assert.equal(slots.length, 2);

  isBroken = true;
  ctx.clock.advance(3 * DAY);
  await runAll();
  isBroken = false;
  ctx.clock.advance(2 * MINUTE);
  await runAll();
  assert.equal(slots.length, 3);
});
