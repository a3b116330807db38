import { useLingui } from "@lingui/react/macro";
import { useCallback } from "react";
import { TextInput, View } from "react-native";
import { MAX_TEXT_LENGTH } from "../../constants/limits";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/typography";
import { useScaledTextStyle } from "../../contexts/FontScaleContext";
import { createThemedStyles, useColors } from "../../contexts/ThemeContext";
import useSelectionColorProps from "../../hooks/common/useSelectionColorProps";
import useLimitedInput from "../../hooks/editor/useLimitedInput";
import useHandwritingStyle from "../../hooks/language/useHandwritingStyle";
import { countCharacters } from "../../utils/text/entryText";
import AppText from "../common/AppText";
import Card from "../common/Card";
import ChosenSketch from "./ChosenSketch";
import MoodPicker from "./MoodPicker";

// Most lines fit `minRows`, so the suggestions rarely move while typing. A longer line makes the
// field grow, up to `maxRows` where the keyboard or the canvas needs the room.
const COMPACT_LAYOUT = { variant: "handwritingSmall", lineHeight: 24, minRows: 2, sketchSize: 44 };
const LAYOUTS = {
  regular: { variant: "handwriting", lineHeight: 27, minRows: 3, sketchSize: 76 },
  compact: COMPACT_LAYOUT,
  compactWithKeyboard: { ...COMPACT_LAYOUT, maxRows: 2 },
  singleRow: { ...COMPACT_LAYOUT, minRows: 1, maxRows: 1, sketchSize: 36 }
};

/** `layout` is a key of LAYOUTS. `onChange` receives `{ text }` or `{ mood }`. */
export default function LineCard({
  text,
  mood,
  sketch,
  layout,
  inputRef,
  onChange,
  ...inputProps
}) {
  const { t } = useLingui();
  const colors = useColors();
  const styles = useStyles();
  const selectionColorProps = useSelectionColorProps();
  const limitedInputProps = useLimitedInput({
    value: text,
    maxLength: MAX_TEXT_LENGTH,
    onChangeText: (newText) => onChange({ text: newText })
  });
  const { variant, lineHeight, minRows, maxRows, sketchSize } = LAYOUTS[layout];
  const placeholder = t`How was your day?`;
  const textStyle = useScaledTextStyle(
    { ...useHandwritingStyle(text || placeholder, variant), lineHeight },
    MAX_COMPACT_FONT_SCALE
  );
  const getHeight = (rowCount) => rowCount && Math.ceil(textStyle.lineHeight * rowCount) + 2;
  const characterCount = countCharacters(limitedInputProps.value);
  const changeMood = useCallback((newMood) => onChange({ mood: newMood }), [onChange]);

  return (
    <Card style={styles[layout]}>
      <View style={[styles.lineRow, layout !== "regular" && styles.centeredRow]}>
        <ChosenSketch sketch={sketch} size={sketchSize} />
        <TextInput
          ref={inputRef}
          aria-label={t`Your line`}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          multiline
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          allowFontScaling={false}
          hitSlop={10}
          style={[
            textStyle,
            styles.input,
            { minHeight: getHeight(minRows), maxHeight: getHeight(maxRows) }
          ]}
          {...selectionColorProps}
          {...limitedInputProps}
          {...inputProps}
        />
      </View>
      {layout !== "singleRow" && (
        <View style={styles.moodRow}>
          <MoodPicker mood={mood} onChange={changeMood} />
          <AppText
            variant="caption"
            color={characterCount >= MAX_TEXT_LENGTH ? "primary" : "textSecondary"}
            aria-label={t`${characterCount} of ${MAX_TEXT_LENGTH} characters`}
            isCompact
          >
            {characterCount}/{MAX_TEXT_LENGTH}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lineRow: { flexDirection: "row", gap: 10, paddingLeft: 12, paddingRight: 14, paddingTop: 4 },
  regular: { paddingTop: 6, paddingBottom: 3 },
  singleRow: { paddingBottom: 4 },
  centeredRow: { alignItems: "center" },
  input: { flex: 1, minWidth: 0, paddingVertical: 0, textAlignVertical: "top", color: colors.text },
  moodRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: 6,
    paddingRight: 14
  }
}));
