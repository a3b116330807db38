import { Platform, View } from "react-native";
import { RADII, TOUCH_TARGET_SIZE } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

// iOS has no tab trait. Its own segmented control reads as selected buttons.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

/** `segments` is a list of `{ value, label }`. */
export default function SegmentedControl({ segments, selectedValue, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {segments.map(({ value, label }) => (
        <Touchable
          key={value}
          role={TAB_ROLE}
          aria-selected={value === selectedValue}
          onPress={() => onChange(value)}
          style={styles.tab}
        >
          <View style={[styles.segment, value === selectedValue && styles.selectedSegment]}>
            <AppText
              variant="label"
              color={value === selectedValue ? "primary" : "textSecondary"}
              isCompact
            >
              {label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    borderRadius: RADII.small,
    backgroundColor: colors.surfaceVariant
  },
  tab: { flex: 1, height: TOUCH_TARGET_SIZE, padding: 4 },
  segment: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: 14 },
  selectedSegment: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 1px 3px ${colors.shadow}`
  }
}));
