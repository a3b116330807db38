import { View } from "react-native";
import { RADII } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";

export default function Card({ radius = "medium", style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, { borderRadius: RADII[radius] }, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.surface, boxShadow: `0 2px 8px ${colors.shadow}` }
}));
