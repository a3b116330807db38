import { splitGraphemes } from "unicode-segmenter/grapheme";
import { getMonth } from "../dates/dates";
import { getSketchName } from "../sketch/library";
import { foldText } from "../text/foldText";

export function listQueryTerms(query) {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Prepares `entries`, given oldest first, for searching. The index is newest first. */
export function createSearchIndex(entries) {
  return entries
    .map((entry) => ({
      key: entry.date,
      month: getMonth(entry.date),
      entry,
      searchText: foldText(`${entry.text}\n${getSketchName(entry)}`)
    }))
    .reverse();
}

const filterByTerm = (records, term) =>
  records.filter((record) => record.searchText.includes(term));

/** Returns the records whose line or sketch name has every term, each month after a heading row. */
export function listResultRows(searchIndex, terms) {
  const rows = [];
  let currentMonth = null;
  for (const record of terms.reduce(filterByTerm, searchIndex)) {
    if (record.month !== currentMonth) {
      currentMonth = record.month;
      rows.push({ key: currentMonth, month: currentMonth });
    }
    rows.push(record);
  }
  return rows;
}

/** Splits `text` into `{ text, isMatch }` segments, marking each occurrence of a folded term. */
export function splitByMatches(text, terms) {
  if (terms.length === 0) return [{ text, isMatch: false }];

  // Folding changes lengths ("ß" becomes "ss"), so each grapheme records its folded range.
  let foldedText = "";
  const graphemes = [...splitGraphemes(text)].map((grapheme) => {
    const start = foldedText.length;
    foldedText += foldText(grapheme);
    return { grapheme, start, end: foldedText.length };
  });

  const matchRanges = [];
  for (const term of terms) {
    let index = foldedText.indexOf(term);
    while (index >= 0) {
      matchRanges.push({ start: index, end: index + term.length });
      index = foldedText.indexOf(term, index + term.length);
    }
  }

  const segments = [];
  for (const { grapheme, start, end } of graphemes) {
    const isMatch = matchRanges.some((range) => range.start < end && start < range.end);
    if (segments.at(-1)?.isMatch === isMatch) segments.at(-1).text += grapheme;
    else segments.push({ text: grapheme, isMatch });
  }
  return segments;
}
