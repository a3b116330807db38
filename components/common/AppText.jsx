import { Platform, Text } from "react-native";
import {
  FONTS,
  MAX_COMPACT_FONT_SCALE,
  NO_BREAK_SPACE,
  TEXT_STYLES,
  getMaxFontScale
} from "../../constants/typography";
import { useScaledTextStyle } from "../../contexts/FontScaleContext";
import { useColors } from "../../contexts/ThemeContext";
import useHandwritingStyle from "../../hooks/language/useHandwritingStyle";

// Android clips text at its padding, so a space makes room for a last letter that leans out.
const HANDWRITING_SUFFIX = Platform.OS === "android" ? NO_BREAK_SPACE : null;

function StyledText({
  variant,
  textStyle,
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
      // As in iOS's own labels: Korean words stay whole, and a last line gets more than one word.
      lineBreakStrategyIOS="standard"
      textBreakStrategy={isCentered ? "balanced" : undefined}
      numberOfLines={isCompact ? 1 : undefined}
      // Compact text fits at the default size, and fitting costs a native layout pass.
      adjustsFontSizeToFit={isCompact && scaledStyle.fontSize > textStyle.fontSize}
      style={[scaledStyle, { color: colors[color] }, isCentered && { textAlign: "center" }, style]}
      {...props}
    />
  );
}

function HandwritingText({ children, plainText = String(children), ...props }) {
  const textStyle = useHandwritingStyle(plainText, props.variant);
  return (
    <StyledText textStyle={textStyle} {...props}>
      {HANDWRITING_SUFFIX ? [children, HANDWRITING_SUFFIX] : children}
    </StyledText>
  );
}

/**
 * `color` is a token name. `isCompact` is for one line in a grid or toolbar that cannot grow. A
 * handwriting variant takes its font from its text, or from `plainText` if it has child elements.
 */
export default function AppText({ variant = "body", ...props }) {
  const textStyle = TEXT_STYLES[variant];
  // A number is in the Latin font in every language.
  if (textStyle.fontFamily === FONTS.handwriting && typeof props.children !== "number")
    return <HandwritingText variant={variant} {...props} />;
  return <StyledText variant={variant} textStyle={textStyle} {...props} />;
}
