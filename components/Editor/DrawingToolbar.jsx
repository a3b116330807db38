import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";
import { SCREEN_PADDING, TOUCH_TARGET_SIZE } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import { isBlankDrawing } from "../../utils/editor/drawing";
import Button from "../common/Button";
import IconButton from "../common/IconButton";
import ModePicker from "./ModePicker";
import PencilPicker from "./PencilPicker";
import StrokeWidthPicker from "./StrokeWidthPicker";

// On a lower screen, a third row of tools would shrink the canvas.
const MIN_THREE_ROW_HEIGHT = 760;

function HistoryButtons({ editor, onAction }) {
  const { t } = useLingui();
  const styles = useStyles();
  const buttons = [
    { type: "undo", icon: "corner-up-left", label: t`Undo`, disabled: !editor.canUndo },
    { type: "redo", icon: "corner-up-right", label: t`Redo`, disabled: !editor.canRedo },
    {
      type: "clear",
      icon: "trash-2",
      label: t`Clear`,
      disabled: isBlankDrawing(editor.draft.drawing)
    }
  ];
  return (
    <View style={styles.group}>
      {buttons.map(({ type, ...button }) => (
        <IconButton key={type} onPress={() => onAction({ type })} {...button} />
      ))}
    </View>
  );
}

export default function DrawingToolbar({ editor, picker, onDone }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { height, isNarrow } = useSafeFrame();
  const hasThreeRows = height >= MIN_THREE_ROW_HEIGHT;
  const hasDoneIcon = isNarrow && !hasThreeRows;
  const toolProps = { tool: picker.tool, onChange: picker.changeTool };
  const doneProps = { label: t`Done`, disabled: !editor.drawnSketch, onPress: onDone };

  return (
    <View style={styles.toolbar}>
      <View style={styles.pencilRow}>
        <PencilPicker {...toolProps} />
        {!hasThreeRows && <StrokeWidthPicker {...toolProps} isCollapsible style={styles.widths} />}
      </View>
      {hasThreeRows && (
        <View style={styles.row}>
          <ModePicker {...toolProps} />
          <StrokeWidthPicker {...toolProps} />
        </View>
      )}
      <View style={[styles.row, hasDoneIcon && styles.narrowRow]}>
        {!hasThreeRows && <ModePicker {...toolProps} />}
        <HistoryButtons editor={editor} onAction={picker.changeSketch} />
        {hasDoneIcon ? (
          <IconButton icon="check" style={styles.doneIcon} {...doneProps} />
        ) : (
          <Button
            variant="secondary"
            isCompact
            style={hasThreeRows ? styles.wideDoneButton : styles.doneButton}
            {...doneProps}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: { gap: 4 },
  pencilRow: {
    flexDirection: "row",
    paddingLeft: 8,
    borderBottomWidth: 1,
    borderColor: colors.border
  },
  widths: { paddingLeft: 4, paddingRight: 10, borderLeftWidth: 1, borderColor: colors.border },
  row: { flexDirection: "row", justifyContent: "space-between", paddingHorizontal: SCREEN_PADDING },
  // Seven controls of 44 pt fit a screen of 320 pt.
  narrowRow: { paddingLeft: 4, paddingRight: 8 },
  group: { flexDirection: "row" },
  doneIcon: { borderRadius: TOUCH_TARGET_SIZE / 2, backgroundColor: colors.primaryContainer },
  doneButton: { flexShrink: 1, minWidth: 78, paddingHorizontal: 6 },
  wideDoneButton: { minWidth: 3 * TOUCH_TARGET_SIZE }
}));
