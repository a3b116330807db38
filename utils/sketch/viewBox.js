// Rendered paths use integer coordinates in a square of VIEW_SIZE, because integers convert to text
// several times faster than fractions. A matrix is SVG's `[a, b, c, d, e, f]`.

export const VIEW_SIZE = 1000;
export const VIEW_BOX = `0 0 ${VIEW_SIZE} ${VIEW_SIZE}`;

const CENTER = VIEW_SIZE / 2;

export const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];

// Maps a stored path, which is in the unit square, to the view box.
export const UNIT_MATRIX = [VIEW_SIZE, 0, 0, VIEW_SIZE, 0, 0];

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Returns the matrix that rotates and scales about the centre, then translates by `x` and `y`. */
export function createMatrix({ degrees = 0, scale = 1, x = 0, y = 0 }) {
  const cosine = scale * Math.cos(toRadians(degrees));
  const sine = scale * Math.sin(toRadians(degrees));
  const offsetX = CENTER * (1 - cosine + sine) + x;
  const offsetY = CENTER * (1 - cosine - sine) + y;
  return [cosine, sine, -sine, cosine, offsetX, offsetY];
}

/** Returns the matrix that applies `inner` and then `outer`. */
export function multiplyMatrices(outer, inner) {
  return [
    outer[0] * inner[0] + outer[2] * inner[1],
    outer[1] * inner[0] + outer[3] * inner[1],
    outer[0] * inner[2] + outer[2] * inner[3],
    outer[1] * inner[2] + outer[3] * inner[3],
    outer[0] * inner[4] + outer[2] * inner[5] + outer[4],
    outer[1] * inner[4] + outer[3] * inner[5] + outer[5]
  ];
}

/** Returns `formatPoint(x, y)`, which applies `matrix` and formats the result as two integers. */
export function createPointFormatter(matrix) {
  const [a, b, c, d, e, f] = matrix;
  return (x, y) => `${(a * x + c * y + e) | 0} ${(b * x + d * y + f) | 0}`;
}

/** Returns the props of `path` with `matrix` applied after its own transform. */
export function transformPath(path, matrix) {
  return { ...path, transform: path.transform ? multiplyMatrices(matrix, path.transform) : matrix };
}
