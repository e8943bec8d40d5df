import { preferredLanguages } from "./locales";

/** The first of the phone's languages that the app speaks, or else English. */
export const language = preferredLanguages().find((code) => code === "ja" || code === "en") ?? "en";

// In the preview, this picks Japanese letter shapes and the screen reader's voice.
globalThis.document?.documentElement.setAttribute("lang", language);
