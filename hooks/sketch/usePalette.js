import { DARK_COLORS } from "../../constants/colors";
import { useSketchStyle } from "../../contexts/SketchStyleContext";
import { useColors } from "../../contexts/ThemeContext";
import { getPalette } from "../../utils/sketch/palette";

/** Returns the renderer's palette for the current theme and the "Drawings" setting. */
export default function usePalette() {
  return getPalette({ isDark: useColors() === DARK_COLORS, sketchStyle: useSketchStyle() });
}
