// Clipper's time grows with the crossings of its input, to seconds for 200 strokes. A flood fill on
// a coarse grid therefore selects the line segments that can bound the tapped region.
import { getDistance } from "../sketch/geometry";

// A cell's diagonal equals LINE_RADIUS in regions.js, so the flood passes every gap that stays open.
const GRID_SIZE = 100;
// A tap on a line floods the regions on both of its sides.
const SEED_RADIUS = 3;

const toIndex = (value) => Math.min(GRID_SIZE - 1, Math.trunc(value * GRID_SIZE));
const toCell = (x, y) => toIndex(y) * GRID_SIZE + toIndex(x);

function listSegmentCells(start, end) {
  const stepCount = Math.ceil(getDistance(start, end) * GRID_SIZE) || 1;
  const stepX = (end[0] - start[0]) / stepCount;
  const stepY = (end[1] - start[1]) / stepCount;
  const cells = [];
  for (let step = 0; step <= stepCount; step += 1) {
    cells.push(toCell(start[0] + stepX * step, start[1] + stepY * step));
  }
  return cells;
}

function listCellsAround(cell, radius) {
  const row = Math.floor(cell / GRID_SIZE);
  const column = cell % GRID_SIZE;
  const cells = [];
  for (let y = Math.max(0, row - radius); y <= row + radius && y < GRID_SIZE; y += 1) {
    for (let x = Math.max(0, column - radius); x <= column + radius && x < GRID_SIZE; x += 1) {
      cells.push(y * GRID_SIZE + x);
    }
  }
  return cells;
}

/** Floods the empty cells from `seedCells`. Returns the line cells that stop it, and their neighbours. */
function findBoundaryCells(hasLine, seedCells) {
  const boundaryCells = new Set();
  const isVisited = new Uint8Array(hasLine.length);
  const pendingCells = [...seedCells];
  while (pendingCells.length > 0) {
    const cell = pendingCells.pop();
    if (cell < 0 || cell >= hasLine.length || isVisited[cell]) continue;
    isVisited[cell] = 1;
    if (hasLine[cell]) {
      listCellsAround(cell, 1).forEach((neighbour) => boundaryCells.add(neighbour));
      continue;
    }
    pendingCells.push(cell - GRID_SIZE, cell + GRID_SIZE);
    if (cell % GRID_SIZE > 0) pendingCells.push(cell - 1);
    if (cell % GRID_SIZE < GRID_SIZE - 1) pendingCells.push(cell + 1);
  }
  return boundaryCells;
}

/** Returns the parts of the polylines `lines` that can be reached from `point` without crossing one. */
export function listBoundaryLines(lines, point) {
  const segments = lines.flatMap((points) =>
    points.map((end, index) => {
      const start = points[index - 1] ?? end;
      return { start, end, cells: listSegmentCells(start, end) };
    })
  );
  const hasLine = new Uint8Array(GRID_SIZE * GRID_SIZE);
  for (const { cells } of segments) for (const cell of cells) hasLine[cell] = 1;
  const boundaryCells = findBoundaryCells(hasLine, listCellsAround(toCell(...point), SEED_RADIUS));

  const parts = [];
  for (const { start, end, cells } of segments) {
    if (!cells.some((cell) => boundaryCells.has(cell))) continue;
    if (parts.at(-1)?.at(-1) === start) parts.at(-1).push(end);
    else parts.push([start, end]);
  }
  return parts;
}
