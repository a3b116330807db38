// These scenes run in every language, so they find controls by role and index, not by name.
import { SAMPLE, createScene, waitForYear } from "../steps.mjs";

const LINES_BY_LANGUAGE = {
  es: "Paseo bajo la lluvia, luego café y un buen libro",
  pt: "Passeio na chuva, depois café e um bom livro",
  fr: "Balade sous la pluie, puis un café et un bon livre",
  de: "Spaziergang im Regen, danach Kaffee und ein gutes Buch",
  ja: "雨の中を散歩して、コーヒーを飲みながら本を読んだ。",
  ko: "비 오는 날 산책하고 커피 마시면서 책을 읽었다",
  zh: "在雨中散步，然后喝咖啡，读了一本好书。"
};

async function writeLocalLine(page) {
  const locale = await page.evaluate(() => navigator.language);
  await page.getByRole("textbox").first().fill(LINES_BY_LANGUAGE[new Intl.Locale(locale).language]);
  await page.getByTestId("suggestions").getByRole("button").first().click();
}

const pressByIndex = (role, index) => (page) => page.getByRole(role).nth(index).click();
const pressSave = pressByIndex("button", 2);
const openToday = (page) => page.getByTestId("day-2026-10-22").click();
const createTranslatedScene = (...values) => ({ ...createScene(...values), isTranslated: true });

export default {
  month: createTranslatedScene("/", SAMPLE),
  "month-empty": createTranslatedScene("/", ""),
  "month-backup-invitation": createTranslatedScene("/", `${SAMPLE},backup-invitation`),
  year: createTranslatedScene("/year/2025", SAMPLE, waitForYear),
  day: createTranslatedScene("/editor", SAMPLE, writeLocalLine, pressSave, openToday),
  "editor-library": createTranslatedScene("/editor", "", writeLocalLine),
  "editor-word": createTranslatedScene("/editor", "", pressByIndex("tab", 1)),
  "editor-draw": createTranslatedScene("/editor", "", writeLocalLine, pressByIndex("tab", 2)),
  settings: createTranslatedScene("/settings", ""),
  "backup-page": createTranslatedScene("/settings/data", SAMPLE),
  "import-choose": createTranslatedScene("/import", ""),
  book: createTranslatedScene("/book/2026-10", SAMPLE, (page) =>
    page.getByRole("progressbar").waitFor({ state: "hidden" })
  )
};
