import { announceFlyers } from "./announcements.js";
import { purgeEditions } from "./editions.js";
import { purgeUnusedUploads } from "./uploads.js";

export default [
  { name: "announce-flyers", cron: "*/10 * * * * *", everyInstance: true, run: announceFlyers },
  {
    name: "purge-flyers",
    cron: "27 3 * * *",
    async run(ctx) {
      await purgeEditions(ctx);
      await purgeUnusedUploads(ctx);
    },
  },
];
