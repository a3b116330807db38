import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { RADII, SCREEN_PADDING, TOUCH_TARGET_SIZE } from "../../constants/layout";
import { MAX_STROKE_COUNT, STROKE_WIDTHS } from "../../constants/limits";
import { useOverlay } from "../../contexts/OverlayContext";
import useLayoutSize from "../../hooks/common/useLayoutSize";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import { isCompleteDrawing } from "../../utils/editor/strokes";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import DrawingCanvas from "./DrawingCanvas";
import StrokeWidthPicker from "./StrokeWidthPicker";

// With the keyboard up, the canvas keeps this size and the keyboard covers the tools.
const MIN_CANVAS_SIZE = 160;
// Keeps the canvas out of the screen edges where Android starts its back gesture.
const CANVAS_MARGIN = Platform.OS === "android" ? 16 : 0;

export default function DrawTab({ strokes, onChange, onDone }) {
  const { t } = useLingui();
  const { showToast } = useOverlay();
  const { width, isNarrow } = useSafeFrame();
  const [area, handleLayout] = useLayoutSize({
    width: width - 2 * (SCREEN_PADDING + CANVAS_MARGIN),
    height: width
  });
  const [strokeWidth, setStrokeWidth] = useState(STROKE_WIDTHS.medium);
  const [isFinished, setIsFinished] = useState(false);
  // Lets Undo bring back a cleared drawing.
  const [clearedStrokes, setClearedStrokes] = useState([]);
  const canvasSize = Math.floor(Math.max(MIN_CANVAS_SIZE, Math.min(area.width, area.height)));
  const isEmpty = strokes.length === 0;

  function addStroke(stroke) {
    Keyboard.dismiss();
    if (strokes.length >= MAX_STROKE_COUNT) {
      showToast(t`A drawing can have up to ${MAX_STROKE_COUNT} strokes`);
      return;
    }
    setClearedStrokes([]);
    onChange([...strokes, stroke]);
  }

  function undo() {
    onChange(isEmpty ? clearedStrokes : strokes.slice(0, -1));
    setClearedStrokes([]);
  }

  function clearCanvas() {
    setClearedStrokes(strokes);
    onChange([]);
  }

  function finishDrawing() {
    setIsFinished(true);
    onDone();
  }

  const editingButtons = [
    {
      label: t`Undo`,
      icon: isNarrow ? null : "corner-up-left",
      disabled: isEmpty && clearedStrokes.length === 0,
      onPress: undo
    },
    { label: t`Clear`, icon: isNarrow ? null : "trash-2", disabled: isEmpty, onPress: clearCanvas },
    {
      label: t`Done`,
      variant: "primary",
      disabled: !isCompleteDrawing(strokes),
      onPress: finishDrawing
    }
  ];
  const buttons = isFinished
    ? [{ label: t`Keep drawing`, icon: "edit-2", onPress: () => setIsFinished(false) }]
    : editingButtons;

  return (
    <View style={styles.tab}>
      <View style={styles.canvasArea} onLayout={handleLayout}>
        <Card radius="large" style={styles.card}>
          {isEmpty && (
            <AppText variant="handwriting" color="textSecondary" isCompact style={styles.hint}>
              {t`A few strokes are enough`}
            </AppText>
          )}
          <DrawingCanvas
            strokes={strokes}
            size={canvasSize}
            strokeWidth={strokeWidth}
            isEnabled={!isFinished}
            onStroke={addStroke}
          />
        </Card>
      </View>
      <View style={styles.tools}>
        {isFinished ? (
          <AppText color="textSecondary" isCentered isCompact>
            {t`This is the day's drawing.`}
          </AppText>
        ) : (
          <StrokeWidthPicker strokeWidth={strokeWidth} onChange={setStrokeWidth} />
        )}
      </View>
      <View style={styles.buttons}>
        {buttons.map((button) => (
          <Button
            key={button.label}
            variant="secondary"
            isCompact
            style={styles.button}
            {...button}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, gap: 10, paddingHorizontal: SCREEN_PADDING, paddingBottom: 12 },
  canvasArea: {
    flex: 1,
    minHeight: MIN_CANVAS_SIZE,
    marginHorizontal: CANVAS_MARGIN,
    alignItems: "center"
  },
  card: { alignItems: "center", justifyContent: "center" },
  hint: { position: "absolute", maxWidth: "94%" },
  tools: { height: TOUCH_TARGET_SIZE, justifyContent: "center" },
  buttons: { flexDirection: "row", gap: 8 },
  button: { flex: 1, minHeight: 50, paddingHorizontal: 8, borderRadius: RADII.small }
});
