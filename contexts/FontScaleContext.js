import { createContext, useContext, useSyncExternalStore } from "react";
import { useServices } from "./ServicesContext";

export const FontScaleContext = createContext(1);

export function FontScaleProvider({ children }) {
  const { fontScale } = useServices();
  const value = useSyncExternalStore(fontScale.subscribe, fontScale.get);
  return <FontScaleContext value={value}>{children}</FontScaleContext>;
}

/**
 * Returns `textStyle` at the system's text size, enlarged at most `maxScale` times, for a text
 * with `allowFontScaling={false}`. maxFontSizeMultiplier does not limit lineHeight on Android.
 */
export function useScaledTextStyle(textStyle, maxScale) {
  const scale = Math.min(useContext(FontScaleContext), maxScale);
  if (scale === 1) return textStyle;
  const { fontSize, lineHeight } = textStyle;
  return { ...textStyle, fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}
