import { flattenPath } from "../pencil/flatten-path.js";
import { getBounds, transformPolylines } from "../pencil/geometry.js";

// Each ornament is drawn for a text block that spans x from 0 to 100. `above` ends and `below`
// starts at y = 0. None has a heart, because the name may not be a loved one's.
const ORNAMENT_PATHS = [
  {
    // Sparkles and a looped underline.
    above: "M78 -22Q79 -12 88 -11Q79 -10 78 0Q77 -10 68 -11Q77 -12 78 -22M94 -25v7M90.5 -21.5h7",
    below: "M8 9C26 1 52 0 60 6C66 12 52 17 49 11C46 3 74 1 94 5"
  },
  {
    // A sprig.
    above: "M50 -12v10M36 -9l5 8M64 -9l-5 8",
    below:
      "M12 13Q46 21 78 11M78 11Q83 3 93 5Q88 13 78 11M30 16Q32 6 42 5Q41 14 30 16" +
      "M52 16Q54 5 64 3Q63 13 52 16M40 17Q44 26 54 25Q50 17 40 17M62 15Q68 23 77 20Q72 13 62 15"
  },
  {
    // A daisy and a double underline.
    above:
      "M50 -16a3 3 0 1 0 0.1 0M48 -16C41 -28 59 -28 52 -16M52.5 -15C62 -25 67 -9 53 -12" +
      "M53 -11.5C65 -5 51 4 50.5 -10M49.5 -10C49 4 35 -5 47 -11.5M47 -12C33 -9 38 -25 47.5 -15",
    below: "M10 5Q50 -1 92 2M28 12Q52 8 76 10"
  }
];

export const ORNAMENT_COUNT = ORNAMENT_PATHS.length;

const ORNAMENT_PATH_WIDTH = 100;
// An ornament above a taller block would shrink its letters.
const MAX_HEIGHT_RATIO_FOR_ABOVE = 0.6;

// Lengths are in font units.
const MIN_ORNAMENT_WIDTH = 1500;
const ORNAMENT_GAP = 90;

const ORNAMENTS = ORNAMENT_PATHS.map(({ above, below }) => ({
  above: flattenPath(above),
  below: flattenPath(below)
}));

/** Returns `polylines` with an ornament around them. `ornamentIndex` wraps around. */
export function addOrnament(polylines, ornamentIndex) {
  const { above, below } = ORNAMENTS[ornamentIndex % ORNAMENTS.length];
  const { left, top, width, height } = getBounds(polylines);
  const ornamentWidth = Math.max(width, MIN_ORNAMENT_WIDTH);
  const transform = {
    scale: ornamentWidth / ORNAMENT_PATH_WIDTH,
    offsetX: left + (width - ornamentWidth) / 2
  };
  const hasSpaceAbove = height / ornamentWidth <= MAX_HEIGHT_RATIO_FOR_ABOVE;
  return [
    ...polylines,
    ...transformPolylines(below, { ...transform, offsetY: top + height + ORNAMENT_GAP }),
    ...transformPolylines(hasSpaceAbove ? above : [], { ...transform, offsetY: top - ORNAMENT_GAP })
  ];
}
