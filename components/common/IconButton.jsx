import { StyleSheet } from "react-native";
import { TOUCH_TARGET_SIZE } from "../../constants/layout";
import { useColors } from "../../contexts/ThemeContext";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function IconButton({ icon, label, disabled, style, ...props }) {
  const colors = useColors();
  return (
    <Touchable aria-label={label} disabled={disabled} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={disabled ? colors.textDisabled : colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center"
  }
});
