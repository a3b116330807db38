import { getFitTransform, transformPolylines } from "./geometry.js";

/**
 * @typedef {object} Picture
 * @property {number[][][]} polylines Center lines of [x, y] points, in any unit.
 * @property {{color: string, rings: number[][][]}[]} fills Even-odd polygons in the same unit.
 */

export const closeRing = (ring) => [...ring, ring[0]];

/** Returns the lines and the edges of the fills, which together determine a picture's extent. */
export function listOutlines({ polylines, fills }) {
  return [...polylines, ...fills.flatMap(({ rings }) => rings.map(closeRing))];
}

function mapGeometry({ polylines, fills }, mapPolylines) {
  return {
    polylines: mapPolylines(polylines),
    fills: fills.map((fill) => ({ ...fill, rings: mapPolylines(fill.rings) }))
  };
}

export function transformPicture(picture, transform) {
  return mapGeometry(picture, (polylines) => transformPolylines(polylines, transform));
}

export function fitPicture(picture, box) {
  return transformPicture(picture, getFitTransform(listOutlines(picture), box));
}

/** Reflects a picture in the y axis. */
export function mirrorPicture(picture) {
  return mapGeometry(picture, (polylines) =>
    polylines.map((points) => points.map(([x, y]) => [-x, y]))
  );
}
