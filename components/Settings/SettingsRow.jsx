import { StyleSheet, View } from "react-native";
import { useColors } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import SwitchIndicator from "./SwitchIndicator";

/** A button row, or a switch if `isOn` is given. The whole row is the touch target. */
export default function SettingsRow({
  icon,
  label,
  detail,
  isDetailWarning,
  value,
  isOn,
  isDestructive,
  onPress
}) {
  const colors = useColors();
  const isSwitch = isOn !== undefined;

  return (
    <Touchable
      role={isSwitch ? "switch" : "button"}
      aria-label={[label, value, detail].filter(Boolean).join(", ")}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} size={20} color={isDestructive ? colors.primary : undefined} />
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
      {isSwitch ? (
        <SwitchIndicator isOn={isOn} />
      ) : (
        <Icon name="chevron-right" size={18} color={colors.decoration} />
      )}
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
    paddingVertical: 9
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
