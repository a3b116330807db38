import { averageMoods, toMood } from "../moodLabels";
import { parseDate } from "../parseDate";
import { createRecord, toList, toText } from "../records";

// Three generations: `{ mood, emotions, notes }`, `{ entries: [{ value, notes, tags }] }` and
// `{ scores, notes, tags }`.
const listParts = (pixel) => toList(pixel.entries ?? pixel);
const listScores = (part) => toList(part.scores ?? part.value ?? part.mood);
// A tag is a name, or a category with the names in `entries`.
const listTags = (part) =>
  toList(part.tags ?? part.emotions).flatMap((tag) => toList(tag.entries ?? tag));

function isPixel(item) {
  if (!item?.date) return false;
  const isFirstGeneration =
    typeof item.mood === "number" && ("notes" in item || "emotions" in item);
  return isFirstGeneration || "scores" in item || toList(item.entries).some((part) => part.value);
}

export const pixels = {
  name: "pixels",

  findItems: (json) => (Array.isArray(json) && json.some(isPixel) ? json : null),

  parseItem(pixel) {
    const parts = listParts(pixel);
    return createRecord({
      ...parseDate(pixel.date),
      text: parts.map((part) => toText(part.notes)).join("\n\n"),
      activities: parts.flatMap(listTags),
      mood: averageMoods(parts.flatMap(listScores).map(toMood))
    });
  }
};
