import { StyleSheet, View } from "react-native";
import { useColors } from "../../contexts/ThemeContext";
import useIsTextOnly from "../../hooks/common/useIsTextOnly";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import SwitchIndicator from "./SwitchIndicator";

/**
 * A button row, or a switch if `isOn` is given. The whole row is the touch target. `isCommand` is
 * for a row that acts instead of opening a page or a choice, and so has no chevron.
 */
export default function SettingsRow({
  icon,
  label,
  detail,
  isDetailWarning,
  value,
  isOn,
  isCommand,
  isDestructive,
  onPress
}) {
  const colors = useColors();
  const isTextOnly = useIsTextOnly();
  const isSwitch = isOn !== undefined;

  return (
    <Touchable
      role={isSwitch ? "switch" : "button"}
      aria-label={[label, value, detail].filter(Boolean).join(", ")}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.row}
    >
      {!isTextOnly && (
        <Icon name={icon} size={20} color={isDestructive ? colors.primary : undefined} />
      )}
      <View style={styles.texts}>
        <View style={styles.labelAndValue}>
          <AppText color={isDestructive ? "primary" : "text"} style={styles.label}>
            {label}
          </AppText>
          {value && <AppText color="textSecondary">{value}</AppText>}
        </View>
        {detail && (
          <AppText variant="caption" color={isDetailWarning ? "primary" : "textSecondary"}>
            {detail}
          </AppText>
        )}
      </View>
      {isSwitch && <SwitchIndicator isOn={isOn} />}
      {!isSwitch && !isCommand && <Icon name="chevron-right" size={18} color={colors.decoration} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 11
  },
  texts: { flex: 1 },
  // Large text or a long translation moves the value below the label.
  labelAndValue: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 12
  },
  label: { flexShrink: 1 }
});
