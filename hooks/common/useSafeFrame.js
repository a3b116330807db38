import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COMPACT_SCREEN_HEIGHT, NARROW_SCREEN_WIDTH } from "../../constants/layout";

/** Returns the size of the window inside the safe area. */
export default function useSafeFrame() {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return {
    width,
    height: height - top - bottom,
    isCompact: height < COMPACT_SCREEN_HEIGHT,
    isNarrow: width < NARROW_SCREEN_WIDTH
  };
}
