import { Stack } from "expo-router";
import { useColors } from "../../contexts/ThemeContext";
import { VisibleMonthProvider } from "../../contexts/VisibleMonthContext";
import { useStartRoute } from "../../hooks/useStartRoute";
import OverlayHost from "../common/OverlayHost";

// A card that slides up, because the app-switcher protection does not cover a native modal.
// Without the dismiss gesture, no finger stroke can close the editor.
const MODAL_OPTIONS = {
  animation: "slide_from_bottom",
  animationDuration: 280,
  gestureEnabled: false
};
// The day pager uses horizontal swipes, so only the screen's edge swipes back.
const DAY_OPTIONS = { fullScreenGestureEnabled: false };

export default function DiaryNavigator({ wasLocked, tappedReminder }) {
  const colors = useColors();
  useStartRoute({ wasLocked, tappedReminder });

  return (
    <VisibleMonthProvider>
      <OverlayHost>
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background }
          }}
        >
          <Stack.Screen name="index" />
          <Stack.Screen name="day/[date]" options={DAY_OPTIONS} />
          <Stack.Screen name="editor" options={MODAL_OPTIONS} />
          <Stack.Screen name="picture/[period]" options={MODAL_OPTIONS} />
        </Stack>
      </OverlayHost>
    </VisibleMonthProvider>
  );
}
