import { purgeEndedTurns } from "./card-turns.js";

export default [{ name: "purge-card-exchanges", cron: "41 3 * * *", run: purgeEndedTurns }];
