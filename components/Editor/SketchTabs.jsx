import { Platform, View } from "react-native";
import { RADII, TOUCH_TARGET_SIZE } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

const TABS = ["Library", "Word", "Draw"];
// iOS has no tab trait. Its own segmented control reads as selected buttons.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export default function SketchTabs({ tab, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {TABS.map((name) => (
        <Touchable
          key={name}
          role={TAB_ROLE}
          aria-selected={name === tab}
          onPress={() => onChange(name)}
          style={styles.tab}
        >
          <View style={[styles.segment, name === tab && styles.selectedSegment]}>
            <AppText variant="label" color={name === tab ? "primary" : "textSecondary"} isCompact>
              {name}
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
  selectedSegment: { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.shadow}` }
}));
