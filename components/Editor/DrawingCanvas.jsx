import { useLingui } from "@lingui/react/macro";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { RADII } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import useCanvasGesture from "../../hooks/editor/useCanvasGesture";
import { ERASER_RADIUS, findTouchedLines, removeLines } from "../../utils/editor/lines";
import { smoothPoints } from "../../utils/editor/strokes";
import CanvasSketch from "../Sketch/CanvasSketch";
import LiveStroke from "../Sketch/LiveStroke";

const NO_INDEXES = [];

function EraserOutline({ point: [x, y], size }) {
  const styles = useStyles();
  const radius = ERASER_RADIUS * size;
  const frame = { left: x * size - radius, top: y * size - radius, width: 2 * radius };
  return <View style={[styles.eraser, frame, { borderRadius: radius }]} />;
}

/**
 * Holds the gesture in progress in its own state and Svg root. A touch move therefore renders only
 * that stroke, and Android does not redraw the bitmap of the finished ones.
 */
function ActiveStroke({ tool, size, ...gestureOptions }) {
  const { t } = useLingui();
  const { gesture, points } = useCanvasGesture({ size, ...gestureOptions });
  const { mode, color, width } = tool;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        aria-label={t`Drawing canvas`}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        {points && mode === "pencil" && (
          <LiveStroke stroke={{ points: smoothPoints(points), color, width }} size={size} />
        )}
        {points && mode === "eraser" && <EraserOutline point={points.at(-1)} size={size} />}
      </View>
    </GestureDetector>
  );
}

/** Calls `onGesture(points)` when the finger lifts. */
export default function DrawingCanvas({ drawing, tool, size, isEnabled, onGesture }) {
  const styles = useStyles();
  // Lines disappear as the eraser meets them, but the whole gesture is one step to undo.
  const [erasedIndexes, setErasedIndexes] = useState(NO_INDEXES);
  const shownDrawing = useMemo(() => removeLines(drawing, erasedIndexes), [drawing, erasedIndexes]);

  function previewErasure(points) {
    if (!points) setErasedIndexes(NO_INDEXES);
    if (!points || tool.mode !== "eraser") return;
    const newIndexes = findTouchedLines(drawing, points.slice(-2)).filter(
      (index) => !erasedIndexes.includes(index)
    );
    if (newIndexes.length > 0) setErasedIndexes((indexes) => [...indexes, ...newIndexes]);
  }

  return (
    <View style={[styles.canvas, { width: size, height: size }]}>
      <CanvasSketch sketch={shownDrawing} size={size} testID="finished-strokes" />
      <ActiveStroke
        tool={tool}
        size={size}
        isEnabled={isEnabled}
        onChange={previewErasure}
        onRelease={onGesture}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  canvas: { borderRadius: RADII.large, overflow: "hidden" },
  eraser: {
    position: "absolute",
    aspectRatio: 1,
    borderWidth: 1.5,
    borderColor: colors.highlight,
    backgroundColor: colors.primaryContainer
  }
}));
