// A dab is a short zigzag of a soft pencil. Lengths are in points.
import { MOODS } from "../../constants/pencils.js";
import { createRandom } from "./random.js";

const getDabStrokeWidth = (height) => height * 0.3;
const formatOrigin = (left, top) => `M${left.toFixed(1)} ${top.toFixed(1)}`;

/** Returns a zigzag that fills `width` by `height`, in commands relative to the top left corner. */
function createDabData(width, height, seed) {
  const getRandom = createRandom(seed * 104729);
  const strokeWidth = getDabStrokeWidth(height);
  const slant = height * 0.3;
  const innerWidth = width - strokeWidth - slant;
  const turnCount = 2 * Math.max(2, Math.round(innerWidth / (strokeWidth * 0.95))) + 1;
  let position = [0, 0];
  let pathData = "";
  for (let index = 0; index <= turnCount; index += 1) {
    const isTop = index % 2 === 1;
    const inset = strokeWidth / 2 + getRandom(0, 0.13) * height;
    const x = strokeWidth / 2 + (innerWidth * index) / turnCount + (isTop ? slant : 0);
    const y = isTop ? inset : height - inset;
    pathData += `${index === 0 ? "m" : "l"}${(x - position[0]).toFixed(1)} ${(y - position[1]).toFixed(1)}`;
    position = [x, y];
  }
  return pathData;
}

/** Returns the path of the dab behind a day's number. */
export function renderMoodDab(mood, width, height, palette) {
  return {
    d: `M0 0${createDabData(width, height, mood)}`,
    stroke: palette.moodDabs[mood],
    strokeWidth: getDabStrokeWidth(height)
  };
}

/** Returns one path for each mood in `cells` of `{ mood, left, top }`, with the dab behind a number. */
export function renderNumberDabs(cells, width, height, palette) {
  return MOODS.flatMap((mood) => {
    const moodCells = cells.filter((cell) => cell.mood === mood);
    if (moodCells.length === 0) return [];
    const dabData = createDabData(width, height, mood);
    return {
      d: moodCells.map(({ left, top }) => formatOrigin(left, top) + dabData).join(""),
      stroke: palette.moodDabs[mood],
      strokeWidth: getDabStrokeWidth(height),
      testID: `mood-dab-${mood}`
    };
  });
}

/** Returns one path for each mood in `cells` of `{ mood, left, top }`, with a dab of `size` a cell. */
export function renderDabGrid(cells, size, palette) {
  const variants = [1, 2, 3, 4, 5].map((seed) => createDabData(size, size * 0.86, seed));
  const pathDataByMood = new Map();
  cells.forEach(({ mood, left, top }, index) => {
    const dabData = formatOrigin(left, top + size * 0.07) + variants[index % variants.length];
    pathDataByMood.set(mood, (pathDataByMood.get(mood) ?? "") + dabData);
  });
  return [...pathDataByMood].map(([mood, pathData]) => ({
    d: pathData,
    stroke: palette.moods[mood],
    strokeWidth: getDabStrokeWidth(size * 0.86),
    testID: `mood-dabs-${mood}`
  }));
}
