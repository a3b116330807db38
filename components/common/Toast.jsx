import { useEffect } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import useAnnouncement from "../../hooks/common/useAnnouncement";
import AppText from "./AppText";

const DURATION_MS = 2600;
// Clears the buttons at the bottom of a screen.
const BOTTOM_OFFSET = 92;

export default function Toast({ message, onHide }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onHide, DURATION_MS);
    return () => clearTimeout(timer);
  }, [onHide]);

  return (
    <View style={[styles.container, { bottom: bottom + BOTTOM_OFFSET }]}>
      <Animated.View entering={FadeIn.duration(150)} style={styles.toast}>
        <AppText variant="label" color="background" isCentered>
          {message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: "absolute",
    left: 24,
    right: 24,
    alignItems: "center",
    pointerEvents: "none"
  },
  toast: {
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: RADII.medium,
    backgroundColor: colors.text
  }
}));
