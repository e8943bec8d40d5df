export { announceFlyers } from "./announcements.js";
export {
  createFlyerEdition,
  getFlyerEdition,
  listFlyerEditions,
  updateFlyerEdition,
  withdrawFlyerEdition,
} from "./editions.js";
export { currentFlyers, latestFlyerSql, presentFlyer } from "./flyers.js";
export { editionInputSchema, flyerSchema } from "./schemas.js";
export { saveFlyerUpload, storePages } from "./uploads.js";
