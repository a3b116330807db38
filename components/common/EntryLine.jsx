import { Text } from "react-native";
import { getLineStyle, getMaxFontScale } from "../../constants/typography";
import { useColors } from "../../contexts/ThemeContext";

/** The user's own `text`, in handwriting where the font has its script. */
export default function EntryLine({ text, variant = "handwriting", style, children, ...props }) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[getLineStyle(text, variant), { color: colors.text }, style]}
      {...props}
    >
      {children ?? text}
    </Text>
  );
}
