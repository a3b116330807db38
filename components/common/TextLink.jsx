import { StyleSheet } from "react-native";
import { TOUCH_TARGET_SIZE } from "../../constants/layout";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** A quiet button for a side path, which must not compete with the screen's main action. */
export default function TextLink({ label, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <AppText variant="caption" color="textSecondary" isCompact style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: 10
  },
  label: { textDecorationLine: "underline" }
});
