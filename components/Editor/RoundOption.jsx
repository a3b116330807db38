import { View } from "react-native";
import { TOUCH_TARGET_SIZE } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import Touchable from "../common/Touchable";

/** A radio button that shows its `children` in a ring while it is selected. */
export default function RoundOption({ label, isSelected, children, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={styles.option}
      {...props}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>{children}</View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, padding: 3 },
  ring: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: TOUCH_TARGET_SIZE / 2
  },
  selectedRing: {
    borderWidth: 1.5,
    borderColor: colors.highlight,
    backgroundColor: colors.primaryContainer
  }
}));
