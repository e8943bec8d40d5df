// expo-localization would start up Intl, which is a tenth of the preview's cold start.
export const preferredLanguages = () => navigator.languages.map((tag) => tag.split("-")[0]);
