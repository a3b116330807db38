export const ENGLISH = "en";

/** The supported language tags. A word of several of them is read in the earliest. */
export const LANGUAGES = [ENGLISH, "es", "pt", "fr", "de", "ja", "ko", "zh"];
