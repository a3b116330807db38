import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";
import { SCREEN_PADDING, TOUCH_TARGET_SIZE } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import { BLANK_DRAWING, isBlankDrawing } from "../../utils/editor/drawing";
import Button from "../common/Button";
import IconButton from "../common/IconButton";
import ModePicker from "./ModePicker";
import PencilPicker from "./PencilPicker";
import StrokeWidthPicker from "./StrokeWidthPicker";

export default function DrawingToolbar({ editor, picker, onDone }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { isNarrow } = useSafeFrame();
  const { tool, changeTool, changeSketch } = picker;
  const doneProps = { label: t`Done`, disabled: !editor.drawnSketch, onPress: onDone };

  return (
    <View>
      <View style={styles.pencilRow}>
        <PencilPicker tool={tool} onChange={changeTool} />
        <View style={styles.widths}>
          <StrokeWidthPicker tool={tool} onChange={changeTool} />
        </View>
      </View>
      <View style={[styles.actionRow, isNarrow && styles.narrowActionRow]}>
        <ModePicker tool={tool} onChange={changeTool} />
        <View style={styles.history}>
          <IconButton
            icon="corner-up-left"
            label={t`Undo`}
            disabled={!editor.canUndo}
            onPress={() => changeSketch({ type: "undo" })}
          />
          <IconButton
            icon="corner-up-right"
            label={t`Redo`}
            disabled={!editor.canRedo}
            onPress={() => changeSketch({ type: "redo" })}
          />
          <IconButton
            icon="trash-2"
            label={t`Clear`}
            disabled={isBlankDrawing(editor.draft.drawing)}
            onPress={() => changeSketch({ type: "draw", drawing: BLANK_DRAWING })}
          />
        </View>
        {isNarrow ? (
          <IconButton icon="check" style={styles.doneIcon} {...doneProps} />
        ) : (
          <Button variant="secondary" isCompact style={styles.doneButton} {...doneProps} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pencilRow: {
    flexDirection: "row",
    marginHorizontal: SCREEN_PADDING,
    borderBottomWidth: 1,
    borderColor: colors.border
  },
  widths: { paddingLeft: 4, borderLeftWidth: 1, borderColor: colors.border },
  actionRow: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 8
  },
  // Seven controls of 44 pt fit a screen of 320 pt.
  narrowActionRow: { paddingLeft: 2, paddingRight: 10, paddingTop: 4 },
  history: { flexDirection: "row" },
  doneIcon: { borderRadius: TOUCH_TARGET_SIZE / 2, backgroundColor: colors.primaryContainer },
  doneButton: { flexShrink: 1, minWidth: 78, paddingHorizontal: 6 }
}));
