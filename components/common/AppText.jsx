import { PixelRatio, Text } from "react-native";
import { MAX_COMPACT_FONT_SCALE, TEXT_STYLES, getMaxFontScale } from "../../constants/typography";
import { useColors } from "../../contexts/ThemeContext";

/** `color` is a token name. `isCompact` is for one line in a grid or toolbar that cannot grow. */
export default function AppText({
  variant = "body",
  color = "text",
  isCentered,
  isCompact,
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : getMaxFontScale(variant)}
      numberOfLines={isCompact ? 1 : undefined}
      // Compact text fits at the default size, and fitting costs a native layout pass.
      adjustsFontSizeToFit={isCompact && PixelRatio.getFontScale() > 1}
      minimumFontScale={isCompact ? 0.6 : undefined}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && { textAlign: "center" },
        style
      ]}
      {...props}
    />
  );
}
