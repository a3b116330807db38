import Feather from "@expo/vector-icons/Feather";
import { Caveat_600SemiBold } from "@expo-google-fonts/caveat/600SemiBold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { useFonts } from "expo-font";

const FONT_SOURCES = { Caveat_600SemiBold, Inter_400Regular, Inter_600SemiBold, ...Feather.font };

/** Returns whether text can be shown. If loading fails, it is shown in the system font. */
export default function useAppFonts() {
  const [areLoaded, error] = useFonts(FONT_SOURCES);
  return areLoaded || error !== null;
}
