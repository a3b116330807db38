import { getPeriodType } from "../dates/periods";
import {
  createSpacer,
  fitHandwriting,
  layOutHandwriting,
  layOutThumbnail,
  positionBlocks,
  sumHeights
} from "./blocks";
import { CONTENT, PAGE_HEIGHT, PAGE_WIDTH } from "./paper";

// The [columnCount, rowCount] of the bands above and below the title, largest first.
const BAND_GRIDS = [
  [7, 3],
  [6, 2],
  [5, 2],
  [5, 1],
  [4, 1],
  [3, 1]
];
const TITLE_AREA_HEIGHT = 184;
const TITLE_GAP = 6;
const MAX_COLUMN_PITCH = 104;
const SKETCH_FRACTION = 0.9;
const NEUTRAL_MOOD = 3;
const ROW_GAP = 8;
// Without a lower band, the drawings and the title move down to stay centred together.
const SINGLE_BAND_OFFSET = 36;

/** Returns `count` of `items`, evenly spaced. */
function sampleEvenly(items, count) {
  const step = items.length / count;
  return Array.from({ length: count }, (_, index) => items[Math.floor(index * step)]);
}

/** Returns one day for each drawing. Days with a low mood are used only if there are no others. */
function listCoverDays(days) {
  const drawnDays = days.filter((day) => day.thumbnail);
  const preferredDays = drawnDays.filter(
    ({ entry }) => (entry.mood ?? NEUTRAL_MOOD) >= NEUTRAL_MOOD
  );
  const candidates = preferredDays.length > 0 ? preferredDays : drawnDays;
  return [...new Map(candidates.map((day) => [day.entry.sketchId, day])).values()];
}

function layOutBands(days, [columnCount, rowCount], centerY) {
  const columnPitch = Math.min(MAX_COLUMN_PITCH, CONTENT.width / columnCount);
  const rowPitch = columnPitch + ROW_GAP;
  const size = columnPitch * SKETCH_FRACTION;
  return days.flatMap((day, index) => {
    const columnOffset = (index % columnCount) - (columnCount - 1) / 2;
    const rowOffset = Math.floor(index / columnCount) - rowCount + 0.5;
    const titleOffset = (Math.sign(rowOffset) * TITLE_AREA_HEIGHT) / 2;
    const x = PAGE_WIDTH / 2 + columnOffset * columnPitch - size / 2;
    const y = centerY + titleOffset + rowOffset * rowPitch - size / 2;
    return layOutThumbnail(day, { x, y, size });
  });
}

/** Two lines at the size of a single one would fill the area between the bands. */
function fitTitle(title, language) {
  const blocks = layOutHandwriting(title, { size: 44, language });
  if (blocks.length === 1) return blocks;
  return fitHandwriting(title, { sizes: [34, 26, 20], maxLineCount: 2, language });
}

function layOutTitle({ period, days }, title, { dateFormat, language, messages }) {
  const isYear = getPeriodType(period) === "year";
  const periodName = isYear ? period : dateFormat.formatMonthAndYear(period);
  const summary = isYear ? messages.describeYear(days.length) : messages.describeMonth(days.length);
  const fitText = (text, sizes, options) =>
    fitHandwriting(text, { sizes, language, maxLineCount: 1, ...options });
  const headings = title
    ? [...fitTitle(title, language), createSpacer(TITLE_GAP), ...fitText(periodName, [26])]
    : fitText(periodName, [84, 56, 44]);
  return [...headings, ...fitText(summary, [22, 18], { color: "textSecondary", lineSpacing: 1.4 })];
}

/** Returns the elements of the cover. `title` can be empty. */
export function layOutCover(contents, title, context) {
  const days = listCoverDays(contents.days);
  const countCells = ([columnCount, rowCount]) => 2 * columnCount * rowCount;
  const grid = BAND_GRIDS.find((candidate) => countCells(candidate) <= days.length);
  const centerY = PAGE_HEIGHT / 2 + (grid ? 0 : SINGLE_BAND_OFFSET);
  const bands = grid
    ? layOutBands(sampleEvenly(days, countCells(grid)), grid, centerY)
    : layOutBands(days, [days.length, 1], centerY);
  const titleBlocks = layOutTitle(contents, title, context);
  return [...bands, ...positionBlocks(titleBlocks, centerY - sumHeights(titleBlocks) / 2)];
}
