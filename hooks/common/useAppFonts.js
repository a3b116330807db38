import Feather from "@expo/vector-icons/Feather";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { useFonts } from "expo-font";
import { HANDWRITING_FONTS, SCRIPTS_BY_LANGUAGE } from "../../constants/typography";
import { HANDWRITING_FONT_SOURCES } from "../language/handwritingFontSources";
import useLanguage from "../language/useLanguage";

const INTERFACE_FONT_SOURCES = { Inter_400Regular, Inter_600SemiBold, ...Feather.font };

const getHandwritingSource = (script) => ({
  [HANDWRITING_FONTS[script].fontFamily]: HANDWRITING_FONT_SOURCES[script]
});

/** Returns whether text can be shown. If loading fails, it is shown in the system font. */
export default function useAppFonts() {
  const script = SCRIPTS_BY_LANGUAGE[useLanguage()] ?? "latin";
  const [areLoaded, error] = useFonts({
    ...INTERFACE_FONT_SOURCES,
    ...getHandwritingSource("latin"),
    ...getHandwritingSource(script)
  });
  return areLoaded || error !== null;
}
