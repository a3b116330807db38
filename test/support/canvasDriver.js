// Sends Gesture Handler's touch events to the drawing canvas. Points are `[x, y]` in canvas points.
import { act } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

function createTouchSender(handlerName) {
  return ([x, y], id = 0) => {
    const event = { changedTouches: [{ id, x, y }], numberOfTouches: id + 1 };
    act(() => getByGestureTestId("canvas").handlers[handlerName](event));
  };
}

// Each takes a point and the finger's id: 0 for the first, 1 for the second.
export const beginTouch = createTouchSender("onTouchesDown");
export const moveTouch = createTouchSender("onTouchesMove");
const endTouch = createTouchSender("onTouchesUp");
export const cancelTouch = createTouchSender("onTouchesCancelled");

export function traceTouch([firstPoint, ...otherPoints]) {
  beginTouch(firstPoint);
  otherPoints.forEach((point) => moveTouch(point));
  endTouch(otherPoints.at(-1) ?? firstPoint);
}
