export * from "./entries.js";
export * from "./issued-cards.js";
export * from "./movements.js";
export * from "./references.js";
export * from "./refusals.js";
export * from "./replacement.js";
export * from "./verify.js";
export * from "./issuing.js";
