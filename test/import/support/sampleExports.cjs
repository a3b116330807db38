// Other apps' exports of the sample lines, for screenshots and benchmarks.
// CommonJS, so that both Jest and plain Node load it.
const DAY_MS = 24 * 60 * 60 * 1000;
const MOOD_LABELS = "good good rad meh good bad good rad meh good awful".split(" ");
const ACTIVITIES = ["work", "friends", "", "reading | walk", "", "family | cooking", "gym"];

const cycleItems = (items, index) => items[index % items.length];

/** Returns `dayCount` dates that end on `lastDate`, newest first. */
function listDates(lastDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    new Date(Date.parse(lastDate) - index * DAY_MS).toISOString().slice(0, 10)
  );
}

function writeSentences(lines, startIndex, count) {
  return Array.from(
    { length: count },
    (_, index) => `${cycleItems(lines, startIndex + index)}.`
  ).join(" ");
}

/** As in real diaries, a seventh of the days have two entries and a third have no text. */
function createDaylioExport(lines, { lastDate, dayCount, moodLabels = MOOD_LABELS }) {
  const rows = listDates(lastDate, dayCount).flatMap((date, index) => {
    const createRow = (time, sentenceCount) =>
      `${date},,,${time},${cycleItems(moodLabels, index)},"${cycleItems(ACTIVITIES, index + Math.floor(index / 5))}","","${writeSentences(lines, index, sentenceCount).replaceAll('"', '""')}"`;
    return [
      createRow("9:30 PM", cycleItems([1, 3, 0], index)),
      ...(index % 7 === 3 ? [createRow("8:15 AM", 1)] : [])
    ];
  });
  return ["full_date,date,weekday,time,mood,activities,note_title,note", ...rows].join("\n");
}

/** Each entry has a photo, a heading and about 60 words. */
function createDayOneExport(lines, { lastDate, dayCount }) {
  const entries = listDates(lastDate, dayCount).map((date, index) => ({
    uuid: `entry-${index}`,
    creationDate: `${date}T19:30:00Z`,
    timeZone: "Europe/London",
    photos: [{ identifier: `photo-${index}`, type: "jpeg", width: 4032, height: 3024 }],
    text: `![](dayone-moment://photo-${index})\n\n# ${cycleItems(lines, index)}\n${writeSentences(lines, 7 * index, 8).replaceAll(".", "\\.")}`
  }));
  return JSON.stringify({ metadata: { version: "1.0" }, entries }, null, 2);
}

module.exports = { createDayOneExport, createDaylioExport };
