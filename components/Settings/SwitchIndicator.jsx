import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { createThemedStyles } from "../../contexts/ThemeContext";

const THUMB_TRAVEL = 20;

/**
 * Shows a switch's state. A native Switch flips when it is touched, but these settings change
 * only after a permission, a face check or a backup has succeeded.
 */
export default function SwitchIndicator({ isOn }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }]
  }));

  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 50,
    padding: 2.5,
    borderRadius: 15,
    backgroundColor: colors.surfaceVariant,
    borderWidth: 1.5,
    borderColor: colors.decoration
  },
  activeTrack: { backgroundColor: colors.primary, borderColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.decoration },
  activeThumb: { backgroundColor: colors.onPrimary }
}));
