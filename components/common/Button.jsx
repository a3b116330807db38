import { StyleSheet } from "react-native";
import { RADII, TOUCH_TARGET_SIZE } from "../../constants/layout";
import { LARGE_FONT_SCALE } from "../../constants/typography";
import { useColors } from "../../contexts/ThemeContext";
import useSafeFrame from "../../hooks/common/useSafeFrame";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: { background: "primaryContainer", foreground: "primary" },
  plain: { background: null, foreground: "textSecondary" },
  disabled: { background: "surfaceVariant", foreground: "textDisabled" }
};

export default function Button({
  label,
  icon,
  variant = "primary",
  labelVariant = "button",
  isCompact,
  disabled,
  style,
  ...props
}) {
  const colors = useColors();
  const isShortScreen = useSafeFrame().isCompact;
  const { background, foreground } = VARIANTS[disabled ? "disabled" : variant];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={colors[foreground]} />}
      <AppText
        variant={labelVariant}
        color={foreground}
        isCentered
        isCompact={isCompact}
        // Buttons do not scroll, so larger labels would leave a short screen no room for content.
        maxScale={isShortScreen && !isCompact ? LARGE_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.small
  },
  compact: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 0,
    borderRadius: TOUCH_TARGET_SIZE / 2
  },
  label: { flexShrink: 1 }
});
