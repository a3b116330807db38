import { LANGUAGES } from "../../constants/languages";

const NativePluralRules = Intl.PluralRules;
const COUNTS = [0, 1, 2, 21, 365, 1000, 3650];

// Hermes has no Intl.PluralRules.
beforeAll(() => {
  delete Intl.PluralRules;
  require("../../locales/i18n");
});

afterAll(() => {
  Intl.PluralRules = NativePluralRules;
});

test.each(LANGUAGES)("the polyfill selects the same plural forms as Node in %s", (language) => {
  const selectForms = (rules) => COUNTS.map((count) => rules.select(count));
  expect(selectForms(new Intl.PluralRules(language))).toEqual(
    selectForms(new NativePluralRules(language))
  );
});
