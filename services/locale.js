import { getCalendars, getLocales } from "expo-localization";
import { DEFAULT_LANGUAGE, LANGUAGES } from "../constants/languages";

// A BCP 47 region subtag. MIUI reports a system property here, which can be "GLOBAL" or "EEA".
const REGION_PATTERN = /^([A-Z]{2}|\d{3})$/;

function getLanguageTag() {
  const locales = getLocales();
  const languageCodes = locales.map(({ languageCode }) => languageCode);
  const language = languageCodes.find((code) => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE;
  const [{ regionCode, languageRegionCode }] = locales;
  const region = [regionCode, languageRegionCode].find((code) => REGION_PATTERN.test(code));
  return region ? `${language}-${region}` : language;
}

function is24HourLocale(languageTag) {
  const format = new Intl.DateTimeFormat(languageTag, { hour: "numeric" });
  return format.format(new Date(2000, 0, 1, 13)).includes("13");
}

export const locale = {
  /**
   * `languageTag` is the first of the phone's languages that the app has, with the phone's region.
   * `firstWeekday` is 0 for Sunday to 6 for Saturday.
   */
  getPreferences() {
    const languageTag = getLanguageTag();
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    return {
      languageTag,
      // expo-localization numbers weekdays from 1 for Sunday.
      firstWeekday: (firstWeekday ?? 1) - 1,
      uses24HourClock: uses24hourClock ?? is24HourLocale(languageTag)
    };
  }
};
