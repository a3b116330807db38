import { createContext, useContext } from "react";

/**
 * The factor by which an exported picture enlarges its text, sketches and spacing. A transform
 * would only stretch the bitmaps into which phones draw text and Svg views.
 */
export const ZoomContext = createContext(1);

export function useZoom() {
  return useContext(ZoomContext);
}
