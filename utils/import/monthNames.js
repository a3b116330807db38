import { LANGUAGES } from "../../constants/languages";
import { foldText } from "../text/foldText";

// A file's dates are in the language of the phone that wrote it, which need not be one of the app's.
// Chinese, Japanese and Korean number their months.
const LOCALES = [
  ...LANGUAGES.filter((language) => !["ja", "ko", "zh"].includes(language)),
  ..."it nl pl cs sk sv da nb fi hu ro tr id ru uk el".split(" ")
];
const MONTH_WORD = /[a-zα-ωа-яєії]{3,}/g;
const monthNumbersByLocale = new Map();

/** Returns the folded words of `text` that are long enough to name a month. */
export const listMonthWords = (text) => foldText(text).match(MONTH_WORD) ?? [];

function indexMonthNames(locale) {
  const monthNumbers = new Map();
  for (const month of ["long", "short"]) {
    // With a day, because some languages inflect the month after one.
    const format = new Intl.DateTimeFormat(locale, { month, day: "numeric", timeZone: "UTC" });
    for (let index = 0; index < 12; index += 1) {
      listMonthWords(format.format(Date.UTC(2024, index))).forEach((word) =>
        monthNumbers.set(word, index + 1)
      );
    }
  }
  return monthNumbers;
}

/** Returns 1 to 12 for a folded month name or its abbreviation, and null for any other word. */
export function findMonthNumber(word) {
  for (const locale of LOCALES) {
    if (!monthNumbersByLocale.has(locale))
      monthNumbersByLocale.set(locale, indexMonthNames(locale));
    const monthNumber = monthNumbersByLocale.get(locale).get(word);
    if (monthNumber) return monthNumber;
  }
  return null;
}
