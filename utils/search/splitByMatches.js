import { splitGraphemes } from "unicode-segmenter/grapheme";
import { memoizeByKey } from "../common/memoizeByKey";
import { findForm, foldCharacters, splitElisions } from "./searchText";

const foldGrapheme = memoizeByKey(foldCharacters);

function listMatchRanges(normalizedText, terms) {
  const ranges = [];
  for (const form of terms.flatMap((term) => term.forms)) {
    let start = findForm(normalizedText, form);
    while (start >= 0) {
      const end = start + form.text.length;
      ranges.push({ start, end });
      start = findForm(normalizedText, form, end);
    }
  }
  return ranges;
}

/** Splits `text` into `{ text, isMatch }` segments, marking each occurrence of one of `terms`. */
export function splitByMatches(text, terms) {
  if (terms.length === 0) return [{ text, isMatch: false }];

  // Folding changes lengths ("ß" becomes "ss"), so each grapheme records its folded range.
  let normalizedText = "";
  let textIndex = 0;
  const graphemes = [...splitGraphemes(splitElisions(text))].map((grapheme) => {
    const start = normalizedText.length;
    const source = text.slice(textIndex, textIndex + grapheme.length);
    normalizedText += foldGrapheme(grapheme);
    textIndex += grapheme.length;
    return { source, start, end: normalizedText.length };
  });

  const matchRanges = listMatchRanges(normalizedText, terms);
  const segments = [];
  for (const { source, start, end } of graphemes) {
    const isMatch = matchRanges.some((range) => range.start < end && start < range.end);
    if (segments.at(-1)?.isMatch === isMatch) segments.at(-1).text += source;
    else segments.push({ text: source, isMatch });
  }
  return segments;
}
