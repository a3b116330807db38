import { useLingui } from "@lingui/react/macro";
import { useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { appendPoint, createStroke, smoothPoints } from "../../utils/editor/strokes";
import PencilSketch from "../Sketch/PencilSketch";

/**
 * Holds the stroke in progress in its own state and Svg root. A touch move therefore renders only
 * that stroke, and Android does not redraw the bitmap of the finished ones.
 */
function ActiveStroke({ size, strokeWidth, isEnabled, onStroke }) {
  const { t } = useLingui();
  const pointsRef = useRef([]);
  const [points, setPoints] = useState([]);

  function addPoint({ x, y }) {
    pointsRef.current = appendPoint(pointsRef.current, x / size, y / size);
    setPoints(pointsRef.current);
  }

  function finishStroke() {
    if (pointsRef.current.length > 0) onStroke(createStroke(pointsRef.current, strokeWidth));
    pointsRef.current = [];
    setPoints(pointsRef.current);
  }

  // onBegin and onFinalize also run for a tap, which draws a dot.
  /* eslint-disable react-hooks/refs -- The builder stores the callbacks and does not call them. */
  const pan = Gesture.Pan()
    .withTestId("canvas")
    .enabled(isEnabled)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addPoint)
    .onStart(addPoint)
    .onUpdate(addPoint)
    .onFinalize(finishStroke);
  /* eslint-enable react-hooks/refs */

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        aria-label={t`Drawing canvas`}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        {points.length > 0 && (
          <PencilSketch
            sketch={{
              source: "drawn",
              strokes: [{ points: smoothPoints(points), width: strokeWidth }]
            }}
            size={size}
          />
        )}
      </View>
    </GestureDetector>
  );
}

export default function DrawingCanvas({ strokes, size, ...activeStrokeProps }) {
  const sketch = useMemo(() => ({ source: "drawn", strokes }), [strokes]);
  return (
    <View style={{ width: size, height: size }}>
      <PencilSketch sketch={sketch} size={size} testID="finished-strokes" />
      <ActiveStroke size={size} {...activeStrokeProps} />
    </View>
  );
}
