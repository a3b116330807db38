import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";
import { createThemedStyles } from "../../contexts/ThemeContext";
import Dialog from "./Dialog";

const MIN_VISIBLE_PERCENT = 4;

export default function ProgressDialog({ title, percent, onCancel }) {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <Dialog
      title={title}
      message={t`Keep Pencilday open for a moment.`}
      actions={onCancel ? [{ label: t`Cancel`, variant: "plain", onPress: onCancel }] : []}
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${Math.max(percent, MIN_VISIBLE_PERCENT)}%` }]} />
      </View>
    </Dialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, margin: 12, borderRadius: 4, backgroundColor: colors.surfaceVariant },
  bar: { height: 8, borderRadius: 4, backgroundColor: colors.primary }
}));
