import { useContext } from "react";
import { LARGE_FONT_SCALE } from "../../constants/typography";
import { FontScaleContext } from "../../contexts/FontScaleContext";
import useSafeFrame from "./useSafeFrame";

/** Returns whether large text on a small screen needs the room of decorative drawings and icons. */
export default function useIsTextOnly() {
  const { isCompact } = useSafeFrame();
  return useContext(FontScaleContext) >= LARGE_FONT_SCALE && isCompact;
}
