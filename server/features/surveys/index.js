export * from "./publishing.js";
export * from "./results.js";
export { surveyInputSchema } from "./schemas.js";
