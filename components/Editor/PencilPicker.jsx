import { useLingui } from "@lingui/react/macro";
import { ScrollView, StyleSheet } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { TOUCH_TARGET_SIZE } from "../../constants/layout";
import { PENCIL_NAMES } from "../../constants/pencils";
import useLayoutSize from "../../hooks/common/useLayoutSize";
import usePalette from "../../hooks/sketch/usePalette";
import Touchable from "../common/Touchable";

const WOOD_COLOR = "#F1DCBC";
// An unselected pencil stands this much lower.
const RESTING_OFFSET = 12;

function PencilPicture({ color, isSelected }) {
  return (
    <Svg width={22} height={TOUCH_TARGET_SIZE}>
      <G transform={`translate(0,${isSelected ? 0 : RESTING_OFFSET})`}>
        <Path d="M1 18H21V44H1Z" fill={color} />
        <Path d="M1 18H7V44H1Z" fill="white" fillOpacity={0.22} />
        <Path d="M15 18H21V44H15Z" fill="black" fillOpacity={0.13} />
        <Path d="M11 1 21 18Q18 22 15 18.5Q11 23 7 18.5Q4 22 1 18Z" fill={WOOD_COLOR} />
        <Path d="M10 1.2Q11 0 12 1.2L15.6 8.5Q11 10.5 6.4 8.5Z" fill={color} />
      </G>
    </Svg>
  );
}

/** Returns an option width that cuts the last visible pencil in half, to show that the row scrolls. */
function getOptionWidth(rowWidth) {
  return rowWidth / (Math.floor(rowWidth / TOUCH_TARGET_SIZE - 0.5) + 0.5);
}

/** The colour of the pencil and of the fill tool. Choosing one deselects the eraser. */
export default function PencilPicker({ tool, onChange }) {
  const { t } = useLingui();
  const { pencils } = usePalette();
  const [row, handleLayout] = useLayoutSize(null);
  const labels = {
    graphite: t`Graphite pencil`,
    red: t`Red pencil`,
    orange: t`Orange pencil`,
    yellow: t`Yellow pencil`,
    green: t`Green pencil`,
    teal: t`Teal pencil`,
    blue: t`Blue pencil`,
    violet: t`Violet pencil`,
    pink: t`Pink pencil`,
    brown: t`Brown pencil`,
    gray: t`Grey pencil`
  };

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      style={styles.row}
    >
      {PENCIL_NAMES.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={labels[color]}
          aria-checked={color === tool.color}
          onPress={() => onChange({ color, mode: tool.mode === "fill" ? "fill" : "pencil" })}
          style={[styles.option, { width: row ? getOptionWidth(row.width) : TOUCH_TARGET_SIZE }]}
        >
          <PencilPicture color={pencils[color]} isSelected={color === tool.color} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
  option: { alignItems: "center" }
});
