import { msg, plural } from "@lingui/core/macro";

function listCredits(i18n, hasWordSketch) {
  const credits = [
    msg`The library's drawings are by Pencilday.`,
    hasWordSketch &&
      msg`Word sketches are redrawn from Pencilday's own drawings and from OpenMoji (CC BY-SA 4.0, openmoji.org), Hugeicons (MIT), Lucide and Lucide Lab (ISC), Tabler Icons (MIT) and IconPark (Apache 2.0). A sketch adapted from OpenMoji is also under CC BY-SA 4.0 (creativecommons.org/licenses/by-sa/4.0).`,
    hasWordSketch &&
      msg`Lettering uses EMS Allure and EMS Elfin (SIL Open Font License), KanjiVG by Ulrich Apel (CC BY-SA 3.0, kanjivg.tagaini.net) and Make Me a Hanzi (Arphic Public License). Lettering adapted from KanjiVG is also under CC BY-SA 3.0 (creativecommons.org/licenses/by-sa/3.0).`,
    msg`Typefaces: Caveat, Inter, Klee One, Ma Shan Zheng and Nanum Pen Script (SIL Open Font License 1.1).`
  ];
  return credits.filter(Boolean).map((credit) => i18n._(credit));
}

/** Returns the `context` of the layout functions: the book's language, dates and own words. */
export function createBookContext(i18n, dateFormat) {
  const messages = {
    signature: i18n._(msg`Made with Pencilday`),
    describeYear: (dayCount) =>
      i18n._(msg`A year in ${plural(dayCount, { one: "# drawing", other: "# drawings" })}`),
    describeMonth: (dayCount) =>
      i18n._(msg`A month in ${plural(dayCount, { one: "# drawing", other: "# drawings" })}`),
    formatContinuation: (date) => i18n._(msg`${date}, continued`),
    describeDamage(months) {
      const monthNames = months.map((month) => dateFormat.formatMonthName(month)).join(", ");
      return i18n._(
        msg`Part of the diary couldn't be read and is missing from this book: ${monthNames}.`
      );
    },
    listCredits: ({ hasWordSketch }) => listCredits(i18n, hasWordSketch)
  };
  return { language: i18n.locale, dateFormat, messages };
}
