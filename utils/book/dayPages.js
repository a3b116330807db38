import { getMoodFace } from "../sketch/moods";
import {
  createSpacer,
  fitHandwriting,
  layOutCaption,
  layOutHandwriting,
  layOutThumbnail,
  positionBlocks,
  stackBlocks,
  sumHeights
} from "./blocks";
import { paginateBlocks } from "./paginate";
import { CONTENT, PAGE_WIDTH } from "./paper";
import { estimateTextWidth } from "./textWidth";

const SKETCH_SIZE = 100;
const CONTINUATION_SKETCH_SIZE = 40;
const MOOD_SIZE = 11;
const MOOD_WIDTH = MOOD_SIZE + 4;
const CELL_WIDTH = 164;
const ROW_HEIGHT = 175;
const ROW_GAP = 7;
const NOTE_GAP = 24;
// A longer note can start on one page and continue on the next.
const MAX_UNSPLIT_LINE_COUNT = 8;
const MIN_SPLIT_LINE_COUNT = 3;
const SKETCH_COLUMN = { x: CONTENT.x, width: SKETCH_SIZE };
const TEXT_COLUMN = { x: CONTENT.x + 110, width: CONTENT.width - 110 };

function layOutSketch({ entry, sketch, renderSize }, x) {
  if (!sketch) return [];
  return [{ type: "sketch", sketch, date: entry.date, x, y: 0, size: SKETCH_SIZE, renderSize }];
}

function layOutDate({ date, mood }, frame, { dateFormat }) {
  const text = dateFormat.formatShortWeekdayAndDay(date);
  if (!mood) return stackBlocks(layOutCaption(text, frame));

  const textFrame = { ...frame, x: frame.x + MOOD_WIDTH, width: frame.width - MOOD_WIDTH };
  const { height, elements } = stackBlocks(layOutCaption(text, textFrame));
  const freeWidth = textFrame.width - estimateTextWidth(text, elements[0]);
  const x = frame.x + (frame.isCentered ? freeWidth / 2 : 0);
  const face = { type: "sketch", sketch: getMoodFace(mood), x, y: 1, size: MOOD_SIZE };
  return { height, elements: [face, ...elements] };
}

function layOutDateAndLine(entry, frame, context) {
  const style = { ...frame, language: context.language, sizes: [17, 14], maxLineCount: 2 };
  return [layOutDate(entry, frame, context), createSpacer(1), ...fitHandwriting(entry.text, style)];
}

/** One or two days side by side, each with its date and its line under its drawing. */
function layOutGridRow(days, context) {
  const columnWidth = CONTENT.width / 2;
  const cells = days.map((day, index) => {
    const centerX = PAGE_WIDTH / 2 + (index - (days.length - 1) / 2) * columnWidth;
    const frame = { x: centerX - CELL_WIDTH / 2, width: CELL_WIDTH, isCentered: true };
    return stackBlocks([
      { height: SKETCH_SIZE + 3, elements: layOutSketch(day, centerX - SKETCH_SIZE / 2) },
      ...layOutDateAndLine(day.entry, frame, context)
    ]);
  });
  const requiredHeight = Math.max(...cells.map((cell) => cell.height));
  const height = Math.max(ROW_HEIGHT, requiredHeight + ROW_GAP);
  return [{ height, requiredHeight, elements: cells.flatMap((cell) => cell.elements) }];
}

function layOutNote(day, { language, dateFormat, messages }) {
  const label = messages.formatContinuation(dateFormat.formatShortDay(day.entry.date));
  const size = CONTINUATION_SKETCH_SIZE;
  const continuationElements = [
    ...layOutThumbnail(day, { x: SKETCH_COLUMN.x + (SKETCH_SIZE - size) / 2, y: 0, size }),
    ...positionBlocks(layOutCaption(label, SKETCH_COLUMN), size + 2)
  ];
  const style = { ...TEXT_COLUMN, language, size: 13, lineSpacing: 1.2, isCentered: false };
  return layOutHandwriting(day.entry.note.trim(), style).map((line, index, lines) => {
    const startsLastLines = index === lines.length - MIN_SPLIT_LINE_COUNT;
    const requiredHeight = startsLastLines ? sumHeights(lines.slice(index)) : line.height;
    return { ...line, requiredHeight, continuationElements };
  });
}

/** One day across the page, with its date, its line and any note beside its drawing. */
function layOutWideRow(day, context) {
  const heading = stackBlocks([
    { height: day.entry.note ? 6 : 30, elements: layOutSketch(day, SKETCH_COLUMN.x) },
    ...layOutDateAndLine(day.entry, { ...TEXT_COLUMN, isCentered: false }, context),
    createSpacer(5)
  ]);
  const noteLines = day.entry.note ? layOutNote(day, context) : [];
  const firstLines =
    noteLines.length > MAX_UNSPLIT_LINE_COUNT
      ? noteLines.slice(0, MIN_SPLIT_LINE_COUNT)
      : noteLines;
  const requiredHeight = Math.max(SKETCH_SIZE, heading.height + sumHeights(firstLines));
  const sketchOverhang = Math.max(0, SKETCH_SIZE - heading.height - sumHeights(noteLines));
  return [{ ...heading, requiredHeight }, ...noteLines, createSpacer(sketchOverhang + NOTE_GAP)];
}

const hasNote = (day) => Boolean(day.entry.note);

/** Pairs neighbouring days. A day with a note has a row to itself. */
function groupIntoRows(days) {
  const rows = [];
  for (const day of days) {
    const row = rows.at(-1);
    if (row?.length === 1 && !hasNote(row[0]) && !hasNote(day)) row.push(day);
    else rows.push([day]);
  }
  return rows;
}

/** Resolves to the elements of each page that the `days` of one month fill. */
export async function layOutDayPages(days, context, scheduler) {
  const hasNotes = days.some(hasNote);
  const rows = await scheduler.mapItems(groupIntoRows(days), (row) =>
    hasNotes && row.length === 1 ? layOutWideRow(row[0], context) : layOutGridRow(row, context)
  );
  return paginateBlocks(rows.flat());
}
