import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColors } from "../../contexts/ThemeContext";
import Icon from "../common/Icon";
import RoundOption from "./RoundOption";

const ICON_SIZE = 20;

// Feather has no eraser.
function EraserIcon({ color }) {
  return (
    <Svg width={ICON_SIZE} height={ICON_SIZE} viewBox="0 0 24 24">
      <Path
        d="M21 21H7L2 16 14.5 3.5 22 11 12 21M7.5 10.5 15 18"
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export default function ModePicker({ tool, onChange }) {
  const { t } = useLingui();
  const colors = useColors();
  const options = [
    { mode: "pencil", label: t`Pencil`, icon: "edit-2" },
    {
      mode: "fill",
      label: t({ message: "Fill", comment: "The tool that colours an enclosed shape" }),
      icon: "droplet"
    },
    { mode: "eraser", label: t`Eraser` }
  ];

  return (
    <View role="radiogroup" style={styles.row}>
      {options.map(({ mode, label, icon }) => {
        const color = mode === tool.mode ? colors.primary : colors.textSecondary;
        return (
          <RoundOption
            key={mode}
            label={label}
            isSelected={mode === tool.mode}
            onPress={() => onChange({ mode })}
          >
            {icon ? (
              <Icon name={icon} size={ICON_SIZE} color={color} />
            ) : (
              <EraserIcon color={color} />
            )}
          </RoundOption>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" }
});
