import { settleAllRanks } from "./ranks.js";

export default [{ name: "settle-ranks", cron: "0 3 * * *", run: settleAllRanks }];
