import { useLingui } from "@lingui/react/macro";
import { StyleSheet, View } from "react-native";
import { TOUCH_TARGET_SIZE } from "../../constants/layout";
import { goBack } from "../../hooks/common/navigation";
import AppText from "./AppText";
import IconButton from "./IconButton";

const TOP_BAR_HEIGHT = 52;

/** A back button, a centered `title` or `children`, and an optional `action` on the right. */
export default function TopBar({ title, isModal, action, onClose = goBack, children }) {
  const { t } = useLingui();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isModal ? "x" : "arrow-left"}
        label={isModal ? t`Close` : t`Back`}
        onPress={onClose}
      />
      <View style={styles.center}>
        {title && (
          <AppText variant="heading" color="textSecondary" role="heading" isCompact>
            {title}
          </AppText>
        )}
        {children}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: TOP_BAR_HEIGHT, flexDirection: "row", alignItems: "center", paddingHorizontal: 8 },
  center: { flex: 1, alignItems: "center" },
  action: { minWidth: TOUCH_TARGET_SIZE }
});
