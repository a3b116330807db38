import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { useMemo } from "react";
import { useColors } from "../../contexts/ThemeContext";
import { VisibleMonthProvider } from "../../contexts/VisibleMonthContext";
import useStartRoute from "../../hooks/common/useStartRoute";
import PickedFileHandlers from "./PickedFileHandlers";

// A card that slides up, because the app-switcher protection does not cover a native modal.
// Without the dismiss gesture, no finger stroke can close the editor.
const MODAL_OPTIONS = {
  animation: "slide_from_bottom",
  animationDuration: 280,
  gestureEnabled: false
};
// The day pager uses horizontal swipes, so only the screen's edge swipes back.
const DAY_OPTIONS = { fullScreenGestureEnabled: false };

export default function DiaryNavigator(startRouteProps) {
  const { background } = useColors();
  // The native stack shows this background during transitions.
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background]
  );
  const isStarted = useStartRoute(startRouteProps);

  return (
    <VisibleMonthProvider>
      <ThemeProvider value={theme}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="index" />
          <Stack.Screen name="day/[date]" options={DAY_OPTIONS} />
          <Stack.Screen name="editor" options={MODAL_OPTIONS} />
          <Stack.Screen name="picture/[period]" options={MODAL_OPTIONS} />
        </Stack>
      </ThemeProvider>
      {isStarted && <PickedFileHandlers />}
    </VisibleMonthProvider>
  );
}
