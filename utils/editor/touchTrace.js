// A trace is `{ pointerId, points }`: the positions of the one finger that is drawing, in unit
// coordinates that can lie outside the canvas. A touch is `{ id, point }`.
import { getDistance, getPolylineLength } from "../sketch/geometry";

const MIN_POINT_DISTANCE = 0.004;
// The first finger of a two-finger gesture travels less than this before the second one lands.
const MAX_GESTURE_LEAD_LENGTH = 0.04;

/** Returns the trace, or null, after `touch` has landed as one of `touchCount` fingers. */
export function beginTouch(trace, touch, touchCount) {
  if (touchCount === 1) return { pointerId: touch.id, points: [touch.point] };
  return trace && getPolylineLength(trace.points) > MAX_GESTURE_LEAD_LENGTH ? trace : null;
}

export function findTracedTouch(trace, touches) {
  return touches.find((touch) => touch.id === trace?.pointerId);
}

/** Returns `trace` itself unless its finger is one of `touches` and has left its last point. */
export function extendTrace(trace, touches) {
  const touch = findTracedTouch(trace, touches);
  if (!touch || getDistance(trace.points.at(-1), touch.point) < MIN_POINT_DISTANCE) return trace;
  return { ...trace, points: [...trace.points, touch.point] };
}
