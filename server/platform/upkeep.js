import { DAY } from "./clock.js";
import { purgeOrphanFiles } from "./files.js";

export const upkeepJobs = [
  {
    name: "purge-platform",
    cron: "17 * * * *",
    async run({ db, clock }) {
      await db.run("delete from counters where resets_at <= $1", [clock.now()]);
      await db.run("delete from job_runs where slot < $1", [clock.after(-7 * DAY)]);
    },
  },
  { name: "purge-files", cron: "47 3 * * *", run: purgeOrphanFiles },
  {
    // The embedded engine has no background workers to do this by themselves.
    name: "embedded-upkeep",
    cron: "*/10 * * * *",
    async run({ db }) {
      if (!db.isEmbedded) return;
      await db.run("vacuum (analyze)");
      await db.run("checkpoint");
    },
  },
];
