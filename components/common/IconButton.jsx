import { StyleSheet } from "react-native";
import { TOUCH_TARGET_SIZE } from "../../constants/layout";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function IconButton({ icon, label, disabled, style, ...props }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center"
  },
  disabled: { opacity: 0.3 }
});
