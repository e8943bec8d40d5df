export { guardShopperRoutes, tokenHashOf } from "./access.js";
export * from "./links.js";
export { memberTag } from "./member-card.js";
export { SESSION_AND_CARD, snapshotSchema, toSnapshot } from "./snapshot.js";
