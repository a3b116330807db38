import { readFile } from "node:fs/promises";
import { createBookContext } from "../../hooks/book/bookContext";
import { createI18n } from "../../locales/i18n";
import { readBookContents } from "../../utils/book/bookContents";
import { layOutCover } from "../../utils/book/coverPage";
import { getBookName, writeBookHtml } from "../../utils/book/htmlWriter";
import { layOutInnerPages } from "../../utils/book/innerPages";
import { PAPER_SIZES } from "../../utils/book/paper";
import { createDateFormat } from "../../utils/dates/dateFormat";
import { compareByDate, getMonth } from "../../utils/dates/dates";
import { toLanguageTag } from "../../utils/language/languageTag";
import { getLibrarySketch } from "../../utils/sketch/library";
import { getPalette } from "../../utils/sketch/palette";

const FONT_FILES = {
  caption: "inter/400Regular/Inter_400Regular.ttf",
  latin: "caveat/600SemiBold/Caveat_600SemiBold.ttf",
  korean: "nanum-pen-script/400Regular/NanumPenScript_400Regular.ttf",
  japanese: "klee-one/600SemiBold/KleeOne_600SemiBold.ttf",
  chinese: "ma-shan-zheng/400Regular/MaShanZheng_400Regular.ttf"
};

const readFont = (font) => readFile(require.resolve(`@expo-google-fonts/${FONT_FILES[font]}`));

function createMonthSource({ entries, sketches = [], omissions = [] }) {
  const sketchesById = new Map(sketches.map((sketch) => [sketch.id, sketch]));
  const getSketch = (id) => sketchesById.get(id) ?? getLibrarySketch(id);
  const omittedDates = omissions.map(({ date }) => date).filter(Boolean);
  const dates = [...entries.map(({ date }) => date), ...omittedDates];
  return {
    months: [...new Set(dates.map(getMonth))].sort(),
    readFullMonth: async (month) => ({
      days: entries
        .filter(({ date }) => getMonth(date) === month)
        .sort(compareByDate)
        .map((entry) => ({ entry, sketch: getSketch(entry.sketchId) })),
      damagedIds: omittedDates.filter((date) => getMonth(date) === month)
    })
  };
}

/** Resolves to the `{ pages, html }` that the app makes of `period` in a parsed `backup`. */
export async function createBook(backup, period, options = {}) {
  const { title = "", paper = "a5", includesNotes = true, language = "en", sketchStyle } = options;
  const languageTag = toLanguageTag(language);
  const dateFormat = createDateFormat({ languageTag, firstWeekday: 0 });
  const context = createBookContext(createI18n(language), dateFormat);
  const contents = await readBookContents(period, createMonthSource(backup));
  if (contents.days.length === 0) throw new Error(`The backup has no entries in ${period}`);

  const innerPages = await layOutInnerPages(contents, context, { includesNotes });
  const pages = [layOutCover(contents, title, context), ...innerPages];
  const html = await writeBookHtml({
    pages,
    title: title || getBookName(period),
    languageTag,
    paperSize: PAPER_SIZES[paper],
    palette: getPalette({ sketchStyle }),
    readFont
  });
  return { pages, html };
}
