import { createContext, useContext, useSyncExternalStore } from "react";
import { useServices } from "./ServicesContext";
import { useZoom } from "./ZoomContext";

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
  const zoom = useZoom();
  const scale = Math.min(useContext(FontScaleContext), maxScale) * zoom;
  if (scale === 1) return textStyle;
  const { fontSize, lineHeight, paddingHorizontal } = textStyle;
  return {
    ...textStyle,
    fontSize: fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
    paddingHorizontal: paddingHorizontal && paddingHorizontal * zoom
  };
}
