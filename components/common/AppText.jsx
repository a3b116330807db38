import { Text } from "react-native";
import { MAX_COMPACT_FONT_SCALE, TEXT_STYLES, getMaxFontScale } from "../../constants/typography";
import { useScaledTextStyle } from "../../contexts/FontScaleContext";
import { useColors } from "../../contexts/ThemeContext";

/** `color` is a token name. `isCompact` is for one line in a grid or toolbar that cannot grow. */
export default function AppText({
  variant = "body",
  textStyle = TEXT_STYLES[variant],
  color = "text",
  isCentered,
  isCompact,
  maxScale = isCompact ? MAX_COMPACT_FONT_SCALE : getMaxFontScale(variant),
  style,
  ...props
}) {
  const colors = useColors();
  const scaledStyle = useScaledTextStyle(textStyle, maxScale);
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={isCompact ? 1 : undefined}
      // Compact text fits at the default size, and fitting costs a native layout pass.
      adjustsFontSizeToFit={isCompact && scaledStyle.fontSize > textStyle.fontSize}
      style={[scaledStyle, { color: colors[color] }, isCentered && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
