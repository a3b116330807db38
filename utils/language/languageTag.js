/** Returns the BCP 47 tag for one of the app's languages and an optional `region`. */
export function toLanguageTag(language, region) {
  // Without the script, a region such as TW would select Traditional Chinese.
  const languageAndScript = language === "zh" ? "zh-Hans" : language;
  return region ? `${languageAndScript}-${region}` : languageAndScript;
}
