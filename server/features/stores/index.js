export { allBrands, saveBrand } from "./brands.js";
export { foldText } from "./fold-text.js";
export { JAPAN_BOUNDS, PREFECTURES } from "./japan.js";
export {
  brandIdSchema,
  brandInputSchema,
  storeIdSchema,
  storeInputSchema,
  storeSchema,
} from "./schemas.js";
export { findStore, saveStores, withdrawStore } from "./stores.js";
