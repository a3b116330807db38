const COORDINATE_STEP_COUNT = 1000;

// Formatting numbers is slow, so the text of the 1,001 possible coordinates is precomputed.
const COORDINATE_TEXTS = Array.from({ length: COORDINATE_STEP_COUNT + 1 }, (_, step) =>
  String(step / COORDINATE_STEP_COUNT)
);

function formatCoordinate(value) {
  return COORDINATE_TEXTS[Math.round(value * COORDINATE_STEP_COUNT)];
}

/** Formats {x, y} `points` within 0..1 as one SVG subpath, with up to three decimals. */
export function toPathData(points) {
  const pointTexts = points.map(({ x, y }) => `${formatCoordinate(x)} ${formatCoordinate(y)}`);
  return `M${pointTexts.join(" L")}`;
}
