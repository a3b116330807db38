import { useRef, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { beginTouch, extendTrace, findTracedTouch } from "../../utils/editor/touchTrace";

/**
 * Follows one finger on a canvas of `size` pt. Returns `{ gesture, points }`, with the finger's
 * positions in unit coordinates, or null between touches. `onChange` receives each new value of
 * `points`, and `onRelease` the last one unless the touch was cancelled.
 */
export default function useCanvasGesture({ size, isEnabled, onChange, onRelease }) {
  const traceRef = useRef(null);
  const [points, setPoints] = useState(null);

  function setTrace(trace) {
    if (trace === traceRef.current) return;
    traceRef.current = trace;
    setPoints(trace && trace.points);
    onChange(trace && trace.points);
  }

  const listTouches = (event) =>
    event.changedTouches.map(({ id, x, y }) => ({ id, point: [x / size, y / size] }));

  function handleTouchesUp(event) {
    const touches = listTouches(event);
    if (!findTracedTouch(traceRef.current, touches)) return;
    onRelease(extendTrace(traceRef.current, touches).points);
    setTrace(null);
  }

  // The pan's own position averages all fingers, so the touch events are used instead.
  /* eslint-disable react-hooks/refs -- The builder stores the callbacks and does not call them. */
  const gesture = Gesture.Pan()
    .withTestId("canvas")
    .enabled(isEnabled)
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown((event) =>
      setTrace(beginTouch(traceRef.current, listTouches(event)[0], event.numberOfTouches))
    )
    .onTouchesMove((event) => setTrace(extendTrace(traceRef.current, listTouches(event))))
    .onTouchesUp(handleTouchesUp)
    .onTouchesCancelled(() => setTrace(null));
  /* eslint-enable react-hooks/refs */

  return { gesture, points };
}
