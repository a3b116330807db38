import { convertHtmlToText, convertMarkdownToText } from "../markup";
import { createRecord, locateInstant, toList, toText } from "../records";

export const journey = {
  name: "journey",

  // Each entry is a file of its own.
  findItems: (json) =>
    toList(json).some((entry) => entry.date_journal !== undefined) ? toList(json) : null,

  parseItem(entry, { timeZone }) {
    const convertToText = entry.type === "html" ? convertHtmlToText : convertMarkdownToText;
    return createRecord({
      ...locateInstant(Number.parseFloat(entry.date_journal), entry.timezone, timeZone),
      text: convertToText(toText(entry.text)),
      activities: toList(entry.tags),
      omittedMediaCount: toList(entry.photos).length
    });
  }
};
