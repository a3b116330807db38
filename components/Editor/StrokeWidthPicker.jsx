import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { STROKE_WIDTHS } from "../../constants/limits";
import usePalette from "../../hooks/sketch/usePalette";
import RoundOption from "./RoundOption";

/** Choosing a width also takes up the pencil. */
export default function StrokeWidthPicker({ tool, onChange }) {
  const { t } = useLingui();
  const { pencils } = usePalette();
  const options = [
    { label: t`Thin pencil`, width: STROKE_WIDTHS.thin, sampleWidth: 1.4 },
    { label: t`Medium pencil`, width: STROKE_WIDTHS.medium, sampleWidth: 2.8 },
    { label: t`Thick pencil`, width: STROKE_WIDTHS.thick, sampleWidth: 5 }
  ];

  return (
    <View role="radiogroup" style={styles.row}>
      {options.map(({ label, width, sampleWidth }) => (
        <RoundOption
          key={width}
          label={label}
          isSelected={tool.mode === "pencil" && width === tool.width}
          onPress={() => onChange({ width, mode: "pencil" })}
        >
          <Svg width={24} height={24}>
            <Path
              d="M4 16C7 8 10 8 12 12S17 16 20 8"
              fill="none"
              stroke={pencils[tool.color]}
              strokeWidth={sampleWidth}
              strokeLinecap="round"
            />
          </Svg>
        </RoundOption>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" }
});
