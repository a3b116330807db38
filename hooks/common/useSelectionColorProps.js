import { Platform } from "react-native";
import { useColors } from "../../contexts/ThemeContext";

/** Returns the colour props of a TextInput. iOS makes the selection translucent; Android does not. */
export default function useSelectionColorProps() {
  const { highlight } = useColors();
  if (Platform.OS !== "android") return { selectionColor: highlight };
  return {
    selectionColor: `${highlight}55`,
    cursorColor: highlight,
    selectionHandleColor: highlight
  };
}
