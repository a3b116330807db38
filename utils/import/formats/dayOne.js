import { convertMarkdownToText } from "../markup";
import { createRecord, locateInstant, toList, toText } from "../records";

const MEDIA_FIELDS = ["photos", "videos", "audios", "pdfAttachments"];

export const dayOne = {
  name: "day-one",

  findItems(json) {
    if (!Array.isArray(json.entries)) return null;
    const isEmptyJournal = json.entries.length === 0 && json.metadata;
    return isEmptyJournal || json.entries.some((entry) => entry?.creationDate)
      ? json.entries
      : null;
  },

  parseItem: (entry, { timeZone }) =>
    createRecord({
      ...locateInstant(Date.parse(entry.creationDate), entry.timeZone, timeZone),
      text: convertMarkdownToText(toText(entry.text)),
      activities: toList(entry.tags),
      omittedMediaCount: MEDIA_FIELDS.flatMap((name) => toList(entry[name])).length
    })
};
