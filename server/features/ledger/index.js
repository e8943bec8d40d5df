export * from "./entries.js";
export * from "./issued-cards.js";
export * from "./references.js";
