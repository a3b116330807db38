import { useLingui } from "@lingui/react/macro";
import { TextInput, View } from "react-native";
import { RADII } from "../../constants/layout";
import { MAX_TEXT_LENGTH } from "../../constants/limits";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/typography";
import { useScaledTextStyle } from "../../contexts/FontScaleContext";
import { createThemedStyles, useColors } from "../../contexts/ThemeContext";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import useSelectionColorProps from "../../hooks/common/useSelectionColorProps";
import useHandwritingStyle from "../../hooks/language/useHandwritingStyle";
import { countCharacters, limitInput } from "../../utils/text/entryText";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Icon from "../common/Icon";
import PencilSketch from "../Sketch/PencilSketch";

// The field has a fixed height, so that the suggestions below it never move while typing.
const LAYOUTS = {
  regular: { variant: "handwriting", lineHeight: 27, lineCount: 3, sketchSize: 76 },
  compact: { variant: "handwritingSmall", lineHeight: 24, lineCount: 2, sketchSize: 56 }
};

export default function LineCard({ text, sketch, inputRef, onChangeText, onFocus }) {
  const { t } = useLingui();
  const colors = useColors();
  const styles = useStyles();
  const selectionColorProps = useSelectionColorProps();
  const { isCompact } = useSafeFrame();
  const { variant, lineHeight, lineCount, sketchSize } = LAYOUTS[isCompact ? "compact" : "regular"];
  const textStyle = useScaledTextStyle(
    { ...useHandwritingStyle(text, variant), lineHeight },
    MAX_COMPACT_FONT_SCALE
  );
  const characterCount = countCharacters(text);

  function describeSketch() {
    if (!sketch) return t`No drawing chosen yet`;
    const { label } = sketch;
    return label ? t`Drawing: ${label}` : t`Drawing: your own`;
  }

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <View
        accessible
        role="img"
        aria-label={describeSketch()}
        style={[
          styles.sketch,
          !sketch && styles.noSketch,
          { width: sketchSize, height: sketchSize }
        ]}
      >
        {sketch ? (
          <PencilSketch sketch={sketch} size={sketchSize} />
        ) : (
          <Icon name="edit-2" size={20} color={colors.decoration} />
        )}
      </View>
      <View style={styles.field}>
        <TextInput
          ref={inputRef}
          aria-label={t`Your line`}
          placeholder={t`How was your day?`}
          placeholderTextColor={colors.textSecondary}
          {...selectionColorProps}
          autoFocus
          multiline
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          allowFontScaling={false}
          value={text}
          onChangeText={(input) => onChangeText(limitInput(input, text))}
          onFocus={onFocus}
          style={[
            textStyle,
            styles.input,
            { height: Math.ceil(textStyle.lineHeight * lineCount) + 2 }
          ]}
        />
        <AppText
          variant="caption"
          color={characterCount === MAX_TEXT_LENGTH ? "primary" : "textSecondary"}
          aria-label={t`${characterCount} of ${MAX_TEXT_LENGTH} characters`}
          isCompact
          style={styles.counter}
        >
          {characterCount}/{MAX_TEXT_LENGTH}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: 12,
    paddingRight: 16,
    paddingTop: 12,
    paddingBottom: 6
  },
  compactCard: { paddingTop: 6, paddingBottom: 4 },
  sketch: { alignItems: "center", justifyContent: "center" },
  noSketch: {
    borderRadius: RADII.small,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.decoration
  },
  field: { flex: 1 },
  input: {
    paddingVertical: 0,
    textAlignVertical: "top",
    color: colors.text
  },
  counter: { textAlign: "right", marginTop: 2 }
}));
