import { DAY } from "../../platform/clock.js";
import { writeNextBatch } from "./staging.js";

// A turn is short so that a shutdown never waits long for it.
const TURN_MS = 3000;

export default [
  {
    name: "write-imports",
    cron: "* * * * * *",
    everyInstance: true,
    async run(ctx) {
      const until = performance.now() + TURN_MS;
      while (performance.now() < until && (await writeNextBatch(ctx)));
    },
  },
  {
    name: "purge-imports",
    cron: "41 * * * *",
    run: ({ db, clock }) =>
      db.run(
        "delete from imports where uploaded_at < $1 and (state <> 'confirmed' or written = count)",
        [clock.after(-DAY)],
      ),
  },
];
