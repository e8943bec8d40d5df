export { award, recordPointHistory, spendPoints, withPointsLocked } from "./events.js";
export { settleAllRanks } from "./ranks.js";
export { atRate } from "./rates.js";
export * from "./rules.js";
export * from "./schemas.js";
export * from "./standing.js";
