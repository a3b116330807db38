import { isLoaded, loadAsync } from "expo-font";
import { useEffect, useState } from "react";
import { HANDWRITING_FONTS, SCRIPTS_BY_LANGUAGE, TEXT_STYLES } from "../../constants/typography";
import { getHandwritingScript } from "../../utils/language/handwritingScript";
import { HANDWRITING_FONT_SOURCES } from "./handwritingFontSources";
import useLanguage from "./useLanguage";

const ON_DEMAND_SCRIPTS = Object.values(SCRIPTS_BY_LANGUAGE);

/** Loads the font of `script` when it is first needed, and returns the system font until then. */
function useHandwritingFont(script) {
  const font = HANDWRITING_FONTS[script];
  const [loadedFont, setLoadedFont] = useState(null);
  const isReady =
    !ON_DEMAND_SCRIPTS.includes(script) || loadedFont === font || isLoaded(font.fontFamily);

  useEffect(() => {
    if (isReady) return;
    loadAsync(font.fontFamily, HANDWRITING_FONT_SOURCES[script]).then(
      () => setLoadedFont(font),
      (error) => console.warn(`The font ${font.fontFamily} did not load`, error)
    );
  }, [isReady, font, script]);

  return isReady ? font : HANDWRITING_FONTS.system;
}

/** Returns the style of a handwriting `variant` with the font for the script of `text`. */
export default function useHandwritingStyle(text, variant) {
  const { fontFamily, sizeScale } = useHandwritingFont(getHandwritingScript(text, useLanguage()));
  const style = TEXT_STYLES[variant];
  return { ...style, fontFamily, fontSize: Math.round(style.fontSize * sizeScale) };
}
