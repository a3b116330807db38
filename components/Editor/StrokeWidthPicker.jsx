import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";
import { TOUCH_TARGET_SIZE } from "../../constants/layout";
import { STROKE_WIDTHS } from "../../constants/limits";
import { createThemedStyles } from "../../contexts/ThemeContext";
import Touchable from "../common/Touchable";

export default function StrokeWidthPicker({ strokeWidth, onChange }) {
  const { t } = useLingui();
  const styles = useStyles();
  const options = [
    { label: t`Thin pencil`, width: STROKE_WIDTHS.thin, dotSize: 4 },
    { label: t`Medium pencil`, width: STROKE_WIDTHS.medium, dotSize: 8 },
    { label: t`Thick pencil`, width: STROKE_WIDTHS.thick, dotSize: 13 }
  ];

  return (
    <View role="radiogroup" style={styles.row}>
      {options.map(({ label, width, dotSize }) => (
        <Touchable
          key={label}
          role="radio"
          aria-label={label}
          aria-checked={width === strokeWidth}
          onPress={() => onChange(width)}
          style={[styles.option, width === strokeWidth && styles.selectedOption]}
        >
          <View style={[styles.dot, { width: dotSize, height: dotSize }]} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", justifyContent: "center", gap: 14 },
  option: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  selectedOption: {
    borderWidth: 2,
    borderColor: colors.highlight,
    backgroundColor: colors.primaryContainer
  },
  dot: { borderRadius: 7, backgroundColor: colors.text }
}));
