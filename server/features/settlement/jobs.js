import { updateTotals } from "./totals.js";

export default [{ name: "settlement-totals", cron: "*/5 * * * *", run: updateTotals }];
