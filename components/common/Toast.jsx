import { useEffect } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII, TOUCH_TARGET_SIZE } from "../../constants/layout";
import { LARGE_FONT_SCALE } from "../../constants/typography";
import { createThemedStyles } from "../../contexts/ThemeContext";
import useAnnouncement from "../../hooks/common/useAnnouncement";
import AppText from "./AppText";
import Touchable from "./Touchable";

const DURATION_MS = 2600;
const DURATION_WITH_ACTION_MS = 8000;
// Clears the buttons at the bottom of a screen.
const BOTTOM_OFFSET = 92;

/** `action` is an optional `{ label, onPress }`. */
export default function Toast({ message, action, onHide }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const durationMs = action ? DURATION_WITH_ACTION_MS : DURATION_MS;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onHide, durationMs);
    return () => clearTimeout(timer);
  }, [onHide, durationMs]);

  function handleActionPress() {
    onHide();
    action.onPress();
  }

  return (
    <View
      pointerEvents={action ? "box-none" : "none"}
      style={[styles.container, { bottom: bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View entering={FadeIn.duration(150)} style={styles.toast}>
        <AppText
          variant="label"
          color="background"
          isCentered
          maxScale={LARGE_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <Touchable onPress={handleActionPress} style={styles.action}>
            <AppText variant="label" color="inversePrimary" maxScale={LARGE_FONT_SCALE}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: "absolute", left: 24, right: 24, alignItems: "center" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.medium,
    backgroundColor: colors.text,
    boxShadow: `0 4px 12px ${colors.shadow}`
  },
  message: { flexShrink: 1, paddingHorizontal: 20, paddingVertical: 12 },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: "center",
    paddingLeft: 4,
    paddingRight: 20
  }
}));
