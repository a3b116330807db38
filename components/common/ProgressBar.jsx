import { View } from "react-native";
import { createThemedStyles } from "../../contexts/ThemeContext";

const MIN_VISIBLE_PERCENT = 4;

export default function ProgressBar({ label, percent, style }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${Math.max(percent, MIN_VISIBLE_PERCENT)}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, borderRadius: 4, backgroundColor: colors.surfaceVariant },
  bar: { height: 8, borderRadius: 4, backgroundColor: colors.primary }
}));
