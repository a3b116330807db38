import { useSegments } from "expo-router";
import { useEffect, useState } from "react";
import { Pressable, StyleSheet } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 350;

function TouchBlocker() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive && <Pressable aria-hidden focusable={false} style={styles.blocker} />;
}

/**
 * Takes the touches for a moment after a screen or an overlay opens or closes, so that the second
 * tap of a double tap does not act on what the first one revealed.
 */
export default function TapGuard({ overlayId }) {
  const route = useSegments().join("/");
  return <TouchBlocker key={`${route}:${overlayId}`} />;
}

const styles = StyleSheet.create({
  // Gesture Handler on Android passes touches through a view that has no background.
  blocker: { position: "absolute", inset: 0, backgroundColor: "transparent" }
});
