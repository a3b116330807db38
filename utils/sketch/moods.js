// The five mood faces.
import { GRAPHITE } from "../../constants/pencils.js";
import { toSvgPath } from "./svgPath.js";

const FACE_LINE_WIDTH = 0.042;

const roundPoint = (point) => point.map((value) => Math.round(value * 1000) / 1000);

/** Returns an elliptical arc. Angles are in turns, clockwise from the right. */
function createArc(x, y, radiusX, radiusY, startTurn, endTurn) {
  const stepCount = Math.ceil(Math.abs(endTurn - startTurn) * 24);
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const angle = 2 * Math.PI * (startTurn + ((endTurn - startTurn) * step) / stepCount);
    // The radius varies slightly, as in a circle drawn by hand.
    const scale = 1 + 0.016 * Math.sin(3 * angle + 1);
    return roundPoint([
      x + scale * radiusX * Math.cos(angle),
      y + scale * radiusY * Math.sin(angle)
    ]);
  });
}

const createEyes = (y) => [0.36, 0.64].map((x) => createArc(x, y, 0.014, 0.028, 0, 1));

// Each function returns the polylines of one mood's features.
const FEATURE_FACTORIES = {
  1: () => [
    createArc(0.34, 0.41, 0.075, 0.055, 0.04, 0.4),
    createArc(0.66, 0.41, 0.075, 0.055, 0.1, 0.46),
    createArc(0.5, 0.74, 0.17, 0.15, 0.53, 0.97)
  ],
  2: () => [...createEyes(0.43), createArc(0.5, 0.73, 0.17, 0.1, 0.59, 0.91)],
  3: () => [...createEyes(0.43), createArc(0.5, 0.65, 0.14, 0.004, 0.05, 0.45)],
  4: () => [...createEyes(0.42), createArc(0.5, 0.55, 0.2, 0.16, 0.06, 0.44)],
  5: () => [
    ...[0.34, 0.66].map((x) => createArc(x, 0.43, 0.07, 0.075, 0.52, 0.98)),
    [...createArc(0.5, 0.56, 0.2, 0.2, 0, 0.5), [0.7, 0.56]]
  ]
};

const facesByMood = new Map();

/** Returns the face of `mood` as a thumbnail. A palette has tones for moods as well as pencils. */
export function getMoodFace(mood) {
  if (!facesByMood.has(mood)) {
    const head = createArc(0.5, 0.5, 0.44, 0.43, -0.3, 0.7);
    const svgPath = [head, ...FEATURE_FACTORIES[mood]()].map(toSvgPath).join("");
    facesByMood.set(mood, {
      lines: [{ color: GRAPHITE, width: FACE_LINE_WIDTH, svgPath }],
      fills: [{ color: mood, svgPath: toSvgPath(head) }]
    });
  }
  return facesByMood.get(mood);
}
