// Turns the Records of one date, in time order, into a line and a note.
import { MAX_TEXT_LENGTH } from "../../constants/limits";
import { isWithinLength, limitInput } from "../text/entryText";
import { getCustomLabel, isWordLabel } from "./moodLabels";

const ELLIPSIS = "…";
const LIST_SEPARATOR = ", ";
const SENTENCE_END = /[.!?…]+["'”’»)]*(?=\s)|[。！？]+[」』”）]*/g;
const ABBREVIATION = /(?:^|[\s.])(?:[A-Za-z]|\d{1,2}|Mrs?|Ms|Dra?|Sra?|St|Mme|Prof|vs|ca|bzw)\.$/;
// A shorter sentence, such as "Ugh.", says too little to stand for the day.
const MIN_SENTENCE_LENGTH = 12;
// Each of these characters is a grapheme of its own, unless a character outside the set follows.
const SIMPLE_TEXT =
  /^[ -\u02ff\u2010-\u2027\u3001-\u3029\u3041-\u3096\u30a1-\u9fff\uac00-\ud7a3]*$/;

const isWithinLine = (text) => isWithinLength(text, MAX_TEXT_LENGTH);
const joinList = (items) => [...new Set(items)].filter(Boolean).join(LIST_SEPARATOR);

/** Returns the first `length` graphemes of `text`. Splitting graphemes is slow, and rarely needed. */
function takeGraphemes(text, length) {
  return SIMPLE_TEXT.test(text.slice(0, length + 1))
    ? text.slice(0, length)
    : limitInput(text, "", length);
}

function findFirstSentence(text) {
  for (const match of text.matchAll(SENTENCE_END)) {
    const sentence = text.slice(0, match.index + match[0].length);
    if (sentence.length >= MIN_SENTENCE_LENGTH && !ABBREVIATION.test(sentence)) return sentence;
  }
  return null;
}

/** Returns the first paragraph if it fits, or else the first sentence, cut at a word if need be. */
function extractLine(text) {
  const paragraph = text.split("\n", 1)[0];
  const prefix = takeGraphemes(paragraph, MAX_TEXT_LENGTH);
  if (prefix === paragraph) return paragraph;
  const sentence = findFirstSentence(paragraph.slice(0, prefix.length + 1));
  if (sentence && isWithinLine(sentence)) return sentence;

  // Japanese and Chinese have no spaces to cut at.
  const spaceIndex = prefix.lastIndexOf(" ");
  const words =
    spaceIndex > MAX_TEXT_LENGTH / 2
      ? prefix.slice(0, spaceIndex)
      : takeGraphemes(prefix, MAX_TEXT_LENGTH - 1);
  return words.replace(/[\s,;:、，]+$/, "") + ELLIPSIS;
}

function writeRecord({ line, title, text, activities, details, moodLabel }) {
  // A face does not say what the diarist's own word for the mood said.
  const tags = joinList([...activities, getCustomLabel(moodLabel)]);
  return [line, title, text, tags, ...details].filter(Boolean).join("\n");
}

function findLeadingText(records) {
  const record = records.find(({ line, title, text }) => line || title || text);
  return record
    ? record.line || record.title || record.text
    : joinList(records.flatMap(({ activities }) => activities));
}

/** Returns `{ text, note }`. `text` is "" if `records` have no words beyond a standard mood. */
export function composeWords(records) {
  const [{ line }] = records;
  if (records.length === 1 && line && line === extractLine(line)) {
    return { text: line, note: writeRecord({ ...records[0], line: "" }) || null };
  }
  const wholeText = [...new Set(records.map(writeRecord))].filter(Boolean).join("\n\n");
  const text = extractLine(findLeadingText(records) || wholeText);
  return { text, note: text === wholeText ? null : wholeText };
}

/** Returns the line of a day without words: the file's names for its moods, or "". */
export function listMoodNames(records) {
  return joinList(records.map(({ moodLabel }) => moodLabel).filter(isWordLabel));
}
