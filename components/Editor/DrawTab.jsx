import { useLingui } from "@lingui/react/macro";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING } from "../../constants/layout";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/typography";
import useLayoutSize from "../../hooks/common/useLayoutSize";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import { isBlankDrawing } from "../../utils/editor/drawing";
import AppText from "../common/AppText";
import Card from "../common/Card";
import DrawingCanvas from "./DrawingCanvas";
import DrawingToolbar from "./DrawingToolbar";
import DrawOnButton from "./DrawOnButton";
import FinishedDrawingForm from "./FinishedDrawingForm";

// With the keyboard up, the canvas keeps this size and the keyboard covers what is below it.
const MIN_CANVAS_SIZE = 110;
// Keeps the canvas out of the screen edges where Android starts its back gesture.
const CANVAS_MARGIN = SCREEN_PADDING + (Platform.OS === "android" ? 16 : 0);

export default function DrawTab({ editor, picker, onFieldFocus, onConfirm }) {
  const { t } = useLingui();
  const { width } = useSafeFrame();
  const { bottom } = useSafeAreaInsets();
  const [area, handleLayout] = useLayoutSize({ width: width - 2 * CANVAS_MARGIN, height: width });
  const canvasSize = Math.floor(Math.max(MIN_CANVAS_SIZE, Math.min(area.width, area.height)));
  const { draft, sketch, drawnSketch } = editor;
  const isBlank = isBlankDrawing(draft.drawing);

  function applyGesture(points) {
    Keyboard.dismiss();
    picker.changeSketch({ type: "gesture", points, tool: picker.tool });
  }

  function finishDrawing() {
    picker.finishDrawing();
    onConfirm();
  }

  return (
    <View style={[styles.tab, bottom === 0 && styles.tabAtScreenEdge]}>
      <View style={styles.canvasArea} onLayout={handleLayout}>
        <Card radius="large" style={styles.card}>
          {isBlank && (
            <AppText
              variant="handwriting"
              color="textSecondary"
              isCentered
              maxScale={MAX_COMPACT_FONT_SCALE}
              style={styles.hint}
            >
              {t`A few strokes are enough`}
            </AppText>
          )}
          {!isBlank && !drawnSketch && (
            <AppText
              variant="caption"
              color="textSecondary"
              isCentered
              maxScale={1.5}
              style={[styles.hint, styles.topHint]}
            >
              {t`Add a stroke to make it a drawing`}
            </AppText>
          )}
          <DrawingCanvas
            drawing={draft.drawing}
            tool={picker.tool}
            size={canvasSize}
            isEnabled={!picker.isDrawingFinished}
            onGesture={applyGesture}
          />
          {sketch && sketch !== drawnSketch && (
            <DrawOnButton
              sketch={sketch}
              onPress={() => picker.drawOnSketch(sketch)}
              style={styles.drawOnButton}
            />
          )}
        </Card>
      </View>
      {picker.isDrawingFinished ? (
        <FinishedDrawingForm
          name={draft.drawingName ?? draft.drawing.label}
          onChangeName={(drawingName) =>
            editor.dispatch({ type: "change", changes: { drawingName } })
          }
          onFieldFocus={onFieldFocus}
          onKeepDrawing={() => picker.changeTab("draw")}
        />
      ) : (
        <DrawingToolbar editor={editor} picker={picker} onDone={finishDrawing} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, gap: 4 },
  tabAtScreenEdge: { paddingBottom: 6 },
  canvasArea: {
    flex: 1,
    minHeight: MIN_CANVAS_SIZE,
    marginHorizontal: CANVAS_MARGIN,
    alignItems: "center"
  },
  card: { alignItems: "center", justifyContent: "center" },
  hint: { position: "absolute", maxWidth: "90%" },
  topHint: { top: 12 },
  drawOnButton: { position: "absolute", bottom: 12 }
});
