import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { SCREEN_PADDING } from "../../constants/layout";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/typography";
import { createThemedStyles } from "../../contexts/ThemeContext";
import useAnnouncement from "../../hooks/common/useAnnouncement";
import AppText from "./AppText";
import Button from "./Button";
import Screen from "./Screen";
import TopBar from "./TopBar";

/** A full-screen step of a flow, shown through useOverlay. `action` has its Button's props. */
export default function OverlayScreen({ title, caption, action, onDismiss, children }) {
  const styles = useStyles();
  useAnnouncement(title);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      role="dialog"
      aria-modal
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <Screen>
        <TopBar title={title} isModal onClose={onDismiss} />
        {children}
        <View style={styles.footer}>
          {caption && (
            <AppText
              variant="caption"
              color="textSecondary"
              isCentered
              maxScale={MAX_COMPACT_FONT_SCALE}
            >
              {caption}
            </AppText>
          )}
          <Button {...action} />
        </View>
      </Screen>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider
  }
}));
