// A part's grid data is its path in relative integer commands, which follow a move to the sketch's
// corner. Parts of many sketches can therefore share one path.
import { memoizeByReference } from "../common/memoizeByReference.js";
import { splitSvgPath } from "./svgPath.js";

// The number of units to the side of a sketch.
export const UNIT_COUNT = 100;

const COMMANDS = /(?:[ml]-?\d{1,3} -?\d{1,3}){1,32}/g;

function toGridData(part) {
  let x = 0;
  let y = 0;
  const commands = [];
  for (const coordinates of splitSvgPath(part.svgPath)) {
    for (let index = 0; index < coordinates.length; index += 2) {
      const deltaX = Math.round(Number.parseFloat(coordinates[index]) * UNIT_COUNT) - x;
      const deltaY = Math.round(Number.parseFloat(coordinates[index + 1]) * UNIT_COUNT) - y;
      commands.push(`${index === 0 ? "m" : "l"}${deltaX} ${deltaY}`);
      x += deltaX;
      y += deltaY;
    }
  }
  return commands.join("");
}

const computeGridData = memoizeByReference(toGridData);

export const getGridData = (part) => part.gridData ?? computeGridData(part);

export const isValidGridData = (value) =>
  typeof value === "string" && value.replace(COMMANDS, "") === "";

/** The lines in the last colour, usually all, keep their stored paths and need no grid data. */
export const isMainLine = (line, lines) => line.color === lines.at(-1).color;

/** Returns a thumbnail with its grid data, so that the Year page parses none of its paths. */
export function addGridData({ lines, fills }) {
  const extendPart = (part) => ({ ...part, gridData: toGridData(part) });
  return {
    lines: lines.map((line) => (isMainLine(line, lines) ? line : extendPart(line))),
    fills: fills.map(extendPart)
  };
}
