// Phones render no SVG filter, so grain is an irregular dash pattern, which native code expands.
const DASH_PATTERN = [
  0.1, 2.6, 0.9, 1.7, 0.1, 4.3, 0.4, 2.1, 1.6, 3.4, 0.1, 1.5, 0.2, 5.2, 0.7, 2.4, 0.1, 3.1
];

/** Returns a path that scatters specks of `color`, `width` across, along `pathData`. */
export function createGrainPath(pathData, { color, width, opacity, transform }) {
  return {
    d: pathData,
    stroke: color,
    strokeWidth: width,
    strokeOpacity: opacity,
    strokeDasharray: DASH_PATTERN.map((length) => length * width),
    transform
  };
}
