export { allBrands, saveBrand } from "./brands.js";
export { foldText } from "./fold-text.js";
export { JAPAN_BOUNDS, PREFECTURES } from "./japan.js";
export { myStoresSql, myStoreStatus } from "./my-stores.js";
export { storeIdSchema, storeInputSchema, storeSchema } from "./schemas.js";
export { findListedStore } from "./search.js";
export { allStores, findStore, saveStores, withdrawStore } from "./stores.js";
