import { useLingui } from "@lingui/react/macro";
import { ActivityIndicator, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useColors } from "../../contexts/ThemeContext";

// Most loads end sooner, and a spinner that flashes is worse than none.
const APPEAR_DELAY_MS = 200;

export default function LoadingView() {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <Animated.View entering={FadeIn.delay(APPEAR_DELAY_MS)} style={styles.container}>
      <ActivityIndicator aria-label={t`Loading`} color={colors.primary} size="large" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center" }
});
