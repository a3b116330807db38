import { MOODS } from "../../../constants/pencils";
import { convertHtmlToText } from "../markup";
import { toMood } from "../moodLabels";
import { composeDate } from "../parseDate";
import { createRecord, toList, toText } from "../records";
import { findById } from "./findById";

export const daylioBackup = {
  name: "daylio-backup",

  findItems: (json) => (Array.isArray(json.dayEntries) ? json.dayEntries : null),

  parseItem(entry, { json }) {
    const customMood = findById(json.customMoods, entry.mood);
    return createRecord({
      // `month` counts from 0. `datetime` is not used, because it can give another date.
      date: composeDate(entry.year, Number.parseInt(entry.month, 10) + 1, entry.day),
      sortKey: entry.hour * 60 + entry.minute || 0,
      title: entry.note_title,
      text: convertHtmlToText(toText(entry.note)),
      activities: toList(entry.tags).map((id) => findById(json.tags, id)?.name),
      // Group 1 is the best.
      mood: toMood(MOODS.length + 1 - customMood?.mood_group_id),
      moodLabel: customMood?.custom_name,
      omittedMediaCount: toList(entry.assets).length
    });
  }
};
