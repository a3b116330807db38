import { memoizeByKey } from "../common/memoizeByKey";
import { getMonth, getYear } from "../dates/dates";
import { containsTerm, normalizeText } from "./searchText";
import { getSketchName, listSketchTags } from "./sketchTerms";

const NUMBER_WITH_UNIT = /\d+[年月년월]/g;

// A keyword, unlike a line, matches only a query that has all of its words in full.
function createKeywords(texts) {
  const normalizedTexts = normalizeText(texts.join("|")).split("|");
  return texts.map((text, index) => ({ text, words: normalizedTexts[index].match(/\S+/g) ?? [] }));
}

function mapKeywords(keys, listTexts) {
  return new Map([...new Set(keys)].map((key) => [key, createKeywords(listTexts(key))]));
}

function listMonthNames(month, dateFormat) {
  const title = dateFormat.formatMonthAndYear(month);
  return [
    title,
    dateFormat.formatMonthName(month),
    `${dateFormat.formatShortMonthName(month)} ${getYear(month)}`,
    String(getYear(month)),
    ...(title.match(NUMBER_WITH_UNIT) ?? [])
  ];
}

/** Prepares `entries`, given oldest first, for searching. The records are newest first. */
export function createSearchIndex(entries, { language, dateFormat }) {
  const records = entries.map((entry) => ({
    key: entry.date,
    month: getMonth(entry.date),
    entry,
    searchText: normalizeText(`${entry.text} | ${getSketchName(entry, language)}`)
  }));
  const sketchIds = entries.map((entry) => entry.sketchId);
  const months = records.map((record) => record.month);
  return {
    records: records.reverse(),
    tagsBySketchId: mapKeywords(sketchIds, (sketchId) => listSketchTags(sketchId, language)),
    keywordsByMonth: mapKeywords(months, (month) => listMonthNames(month, dateFormat))
  };
}

const listFormTexts = (term) => term.forms.map((form) => form.text);

/** Returns the keyword that has one of `termWords` and no word outside `queryWords`, or null. */
function findKeyword(keywords, termWords, queryWords) {
  const isMatch = ({ words }) =>
    words.every((word) => queryWords.includes(word)) &&
    words.some((word) => termWords.includes(word));
  return keywords.find(isMatch) ?? null;
}

function filterByTerm(records, term, { searchIndex, terms, noteMatches }) {
  const typedWords = terms.map(({ text }) => text);
  const queryForms = terms.flatMap(listFormTexts);
  const termForms = listFormTexts(term);
  const findTag = memoizeByKey((sketchId) =>
    findKeyword(searchIndex.tagsBySketchId.get(sketchId), termForms, queryForms)
  );
  const findMonthKeyword = memoizeByKey((month) =>
    findKeyword(searchIndex.keywordsByMonth.get(month), [term.text], typedWords)
  );
  return records.filter(
    ({ entry, month, searchText }) =>
      containsTerm(searchText, term) ||
      findTag(entry.sketchId) ||
      findMonthKeyword(month) ||
      noteMatches?.get(entry.date)?.termTexts.includes(term.text)
  );
}

/**
 * Returns the records that have every term in their line, sketch name, tags, month or note.
 * `noteMatches` maps a date to its result of matchNote.
 */
export function searchEntries(searchIndex, terms, noteMatches) {
  return terms.reduce(
    (records, term) => filterByTerm(records, term, { searchIndex, terms, noteMatches }),
    searchIndex.records
  );
}

/** Returns the tag of `sketchId` that `terms` match, or undefined. */
export function findMatchingTag(searchIndex, sketchId, terms) {
  const queryForms = terms.flatMap(listFormTexts);
  return findKeyword(searchIndex.tagsBySketchId.get(sketchId), queryForms, queryForms)?.text;
}

/** Returns `{ rows, headingIndexes }`: `records` with a `{ key, month }` row before each month. */
export function insertMonthHeadings(records) {
  const rows = [];
  const headingIndexes = [];
  let currentMonth = null;
  for (const record of records) {
    if (record.month !== currentMonth) {
      currentMonth = record.month;
      headingIndexes.push(rows.length);
      rows.push({ key: currentMonth, month: currentMonth });
    }
    rows.push(record);
  }
  return { rows, headingIndexes };
}
