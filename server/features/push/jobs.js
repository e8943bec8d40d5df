import { sendDueBroadcasts } from "./broadcasts.js";
import { deliverPushes } from "./delivery.js";
import { purgePushes } from "./inbox.js";

export default [
  { name: "broadcasts", cron: "*/10 * * * * *", everyInstance: true, run: sendDueBroadcasts },
  { name: "deliver-pushes", cron: "*/2 * * * * *", everyInstance: true, run: deliverPushes },
  { name: "purge-pushes", cron: "37 3 * * *", run: purgePushes },
];
