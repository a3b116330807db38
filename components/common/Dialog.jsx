import { Pressable, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../../contexts/ThemeContext";
import useAnnouncement from "../../hooks/common/useAnnouncement";
import AppText from "./AppText";
import Button from "./Button";
import Card from "./Card";
import ScrollArea from "./ScrollArea";

/** A sheet at the bottom of the screen. `actions` are Button props. Shown through useOverlay. */
export default function Dialog({ title, message, actions = [], onDismiss, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  useAnnouncement(title);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[styles.scrim, { paddingTop: top + 8, paddingBottom: Math.max(bottom, 8) }]}
    >
      <Pressable
        aria-hidden
        focusable={false}
        style={StyleSheet.absoluteFill}
        onPress={onDismiss}
      />
      <Card
        radius="large"
        role="dialog"
        aria-modal
        onAccessibilityEscape={onDismiss}
        style={styles.card}
      >
        <ScrollArea contentContainerStyle={styles.content}>
          <AppText variant="handwritingTitle" role="heading" isCentered>
            {title}
          </AppText>
          {message && (
            <AppText color="textSecondary" isCentered style={styles.message}>
              {message}
            </AppText>
          )}
          {children}
        </ScrollArea>
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
        </View>
      </Card>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    position: "absolute",
    inset: 0,
    justifyContent: "flex-end",
    paddingHorizontal: 8,
    backgroundColor: colors.scrim
  },
  card: { flexShrink: 1, overflow: "hidden" },
  content: { gap: 8, paddingHorizontal: 16, paddingTop: 21, paddingBottom: 7 },
  message: { paddingHorizontal: 8 },
  actions: { gap: 8, paddingHorizontal: 16, paddingTop: 12, paddingBottom: 16 }
}));
