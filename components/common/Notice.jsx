import { View } from "react-native";
import { RADII } from "../../constants/layout";
import { createThemedStyles, useColors } from "../../contexts/ThemeContext";
import AppText from "./AppText";
import Icon from "./Icon";

export default function Notice({
  icon = "alert-circle",
  message,
  variant = "caption",
  maxScale,
  style
}) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View accessible role="alert" style={[styles.notice, style]}>
      <Icon name={icon} size={18} color={colors.primary} />
      <AppText variant={variant} maxScale={maxScale} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.small,
    backgroundColor: colors.primaryContainer
  },
  message: { flex: 1 }
}));
