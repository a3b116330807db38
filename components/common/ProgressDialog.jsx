import { useLingui } from "@lingui/react/macro";
import { StyleSheet } from "react-native";
import Dialog from "./Dialog";
import ProgressBar from "./ProgressBar";

export default function ProgressDialog({ title, percent, onCancel }) {
  const { t } = useLingui();
  return (
    <Dialog
      title={title}
      message={t`Keep Pencilday open for a moment.`}
      actions={onCancel ? [{ label: t`Cancel`, variant: "plain", onPress: onCancel }] : []}
    >
      <ProgressBar label={title} percent={percent} style={styles.progress} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: 12, marginTop: 12 }
});
