import { purgeFailures } from "./failures.js";

export default [{ name: "purge-card-failures", cron: "41 3 * * *", run: purgeFailures }];
