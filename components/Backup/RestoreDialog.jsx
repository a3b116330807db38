import { View } from "react-native";
import { RADII } from "../../constants/layout";
import { useDateFormat } from "../../contexts/CalendarContext";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { describeEntries } from "../../hooks/backup/backupMessages";
import AppText from "../common/AppText";
import ChoiceDialog from "../common/ChoiceDialog";

/** Compares the backup with the phone. `localEntries` is null if they could not be read. */
export default function RestoreDialog({ backupEntries, localEntries, onClose }) {
  const styles = useStyles();
  const dateFormat = useDateFormat();

  const renderSummary = (label, entries) => (
    <View accessible style={styles.summary}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="label">
        {entries ? describeEntries(entries, dateFormat) : "couldn't be read"}
      </AppText>
    </View>
  );

  return (
    <ChoiceDialog
      title="Restore this backup?"
      message="Everything on this phone will be replaced."
      actions={[{ label: "Replace and restore", value: true }]}
      onClose={onClose}
    >
      {renderSummary("In the backup", backupEntries)}
      {renderSummary("On this phone", localEntries)}
    </ChoiceDialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADII.small,
    backgroundColor: colors.surfaceVariant
  }
}));
