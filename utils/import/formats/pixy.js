import { toMoodKey } from "../moodLabels";
import { parseDateField } from "../parseDate";
import { createRecord, toList, toText } from "../records";
import { findById } from "./findById";

const MOODS_BY_RATING = new Map(
  Object.entries({
    extremely_bad: 1,
    very_bad: 1,
    bad: 2,
    neutral: 3,
    good: 4,
    very_good: 5,
    extremely_good: 5
  })
);

function listActivities(item, { tags, people, settings }) {
  return [
    ...toList(item.tags).map((tag) => findById(tags ?? settings?.tags, tag.id)?.title ?? tag.title),
    ...toList(item.people).map((person) => findById(people, person.id)?.name ?? person.name),
    ...toList(item.emotions).map((emotion) => toText(emotion).replaceAll("_", " "))
  ];
}

export const pixy = {
  name: "pixy",

  findItems(json) {
    // An array, or in old exports an object keyed by date.
    const items = Object.values(json.items ?? {});
    return items.some((item) => typeof item?.rating === "string") ? items : null;
  },

  parseItem(item, { json, timeZone }) {
    const mood = MOODS_BY_RATING.get(toMoodKey(toText(item.rating))) ?? null;
    return createRecord({
      ...parseDateField(item.date ?? item.dateTime, timeZone),
      sortKey: Date.parse(item.dateTime) || 0,
      text: item.message,
      activities: listActivities(item, json),
      mood,
      moodLabel: mood ? "" : item.rating,
      omittedMediaCount: toList(item.photos).length
    });
  }
};
