import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { STROKE_WIDTHS } from "../../constants/limits";
import usePalette from "../../hooks/sketch/usePalette";
import RoundOption from "./RoundOption";

function StrokeSample({ color, width }) {
  const { pencils } = usePalette();
  return (
    <Svg width={24} height={24}>
      <Path
        d="M4 16C7 8 10 8 12 12S17 16 20 8"
        fill="none"
        stroke={pencils[color]}
        strokeWidth={width * 180}
        strokeLinecap="round"
      />
    </Svg>
  );
}

/** Choosing a width also selects the pencil. With `isCollapsible`, one button opens the options. */
export default function StrokeWidthPicker({ tool, onChange, isCollapsible, style }) {
  const { t } = useLingui();
  const [isExpanded, setIsExpanded] = useState(false);
  const options = [
    { label: t`Thin pencil`, width: STROKE_WIDTHS.thin },
    { label: t`Medium pencil`, width: STROKE_WIDTHS.medium },
    { label: t`Thick pencil`, width: STROKE_WIDTHS.thick }
  ];

  function chooseWidth(width) {
    onChange({ width, mode: "pencil" });
    setIsExpanded(false);
  }

  if (isCollapsible && !isExpanded) {
    return (
      <View style={style}>
        <RoundOption role="button" label={t`Pencil width`} onPress={() => setIsExpanded(true)}>
          <StrokeSample color={tool.color} width={tool.width} />
        </RoundOption>
      </View>
    );
  }
  return (
    <View role="radiogroup" style={[styles.row, style]}>
      {options.map(({ label, width }) => (
        <RoundOption
          key={width}
          label={label}
          isSelected={tool.mode === "pencil" && width === tool.width}
          onPress={() => chooseWidth(width)}
        >
          <StrokeSample color={tool.color} width={width} />
        </RoundOption>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" }
});
