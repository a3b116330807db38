import { getCalendars, getLocales } from "expo-localization";

import { locale } from "../../services/locale";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function getPreferences({ regionCode = "US", languageRegionCode = null, ...calendar }) {
  getLocales.mockReturnValue([{ regionCode, languageRegionCode }]);
  getCalendars.mockReturnValue([{ firstWeekday: null, uses24hourClock: null, ...calendar }]);
  return locale.getPreferences();
}

test.each([
  ["DE", "US", "en-DE"],
  ["419", null, "en-419"],
  ["GLOBAL", "ES", "en-ES"],
  [null, null, "en"]
])("region %s with language region %s is %s", (regionCode, languageRegionCode, expected) => {
  expect(getPreferences({ regionCode, languageRegionCode }).languageTag).toBe(expected);
});

test.each([
  [["ko", "en"], "ko"],
  [["ca", "es", "en"], "es"],
  [["sv"], "en"]
])("the phone's languages %j give %s", (languageCodes, expected) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
  getCalendars.mockReturnValue([{}]);
  expect(locale.getPreferences().languageTag).toBe(expected);
});

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 0]
])("the library's first weekday %s is %i", (firstWeekday, expected) => {
  expect(getPreferences({ firstWeekday }).firstWeekday).toBe(expected);
});

test.each([
  [true, "US", true],
  [false, "GB", false],
  [null, "US", false],
  [null, "GB", true]
])("24-hour setting %s in %s is %s", (uses24hourClock, regionCode, expected) => {
  expect(getPreferences({ uses24hourClock, regionCode }).uses24HourClock).toBe(expected);
});
