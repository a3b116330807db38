import { randomUUID } from "node:crypto";
import { DEFAULT_LANGUAGE } from "../../constants/languages";
import { getFallbackLine } from "../../hooks/import/fallbackLine";
import { createI18n } from "../../locales/i18n";
import { toLocalTime } from "../../utils/dates/localTime";

/** Returns the `environment` of prepareImport for an empty diary, with every default answer. */
export function createDefaultEnvironment({
  now = new Date(),
  timeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone
} = {}) {
  const i18n = createI18n(DEFAULT_LANGUAGE);
  return {
    today: toLocalTime(now, timeZone).date,
    importedAt: now.toISOString(),
    timeZone,
    language: DEFAULT_LANGUAGE,
    createId: randomUUID,
    getFallbackLine: (mood) => getFallbackLine(i18n, mood),
    readMonthEntries: async () => [],
    runStep: (step, runTask) => runTask({}),
    askDateOrder: async ({ choices }) => choices[0].dateOrder,
    askMoods: async (labels) => labels
  };
}
