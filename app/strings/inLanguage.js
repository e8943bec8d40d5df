import { language } from "../device/language";

/** Picks the phone's language from `{en, ja}`. A text is a string, or a function of its values. */
export const inLanguage = (texts) => texts[language];
