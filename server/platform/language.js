import Negotiator from "negotiator";

/** "ja" or "en": Japanese when the caller has no preference, English for any third language. */
export const languageOf = (request) => new Negotiator(request).language(["ja", "en"]) ?? "en";
