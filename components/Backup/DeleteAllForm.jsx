import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import { useBackupManager, useStoredState } from "../../contexts/StorageContext";
import { useColors } from "../../contexts/ThemeContext";
import useBackupFlow, { BACKUP_FAILURE_DIALOG } from "../../hooks/backup/useBackupFlow";
import useExclusiveAction from "../../hooks/common/useExclusiveAction";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import Notice from "../common/Notice";
import TextField from "../common/TextField";

const CONFIRMATION_WORD = "DELETE";
const CONFIRMATION_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

const FAILURE_DIALOG = {
  title: "Couldn't delete your data",
  message: "Your diary is still on this phone. Please try again."
};

export default function DeleteAllForm() {
  const colors = useColors();
  const { backupFiles } = useServices();
  const { showToast, runWithProgress } = useOverlay();
  const backupManager = useBackupManager();
  const { backUpNow } = useBackupFlow();
  const runAction = useExclusiveAction();
  const [input, setInput] = useState("");
  const hasDaysWithoutBackup = useStoredState(
    ({ months, deviceState }) => months.length > 0 && deviceState.isBackupPending
  );

  async function deleteAllData() {
    const { isOldDiaryRemoved } = await runWithProgress("Deleting", async () => {
      await backupFiles.clearTemporaryFiles();
      return backupManager.deleteAllData();
    });
    router.dismissTo("/");
    showToast(isOldDiaryRemoved ? "All data deleted" : "Deleting will finish at the next start");
  }

  return (
    <>
      <Card style={styles.card}>
        <AppText>
          Every day, drawing and setting on this phone will be erased for good. A backup in your
          cloud storage is not touched.
        </AppText>
        <AppText variant="label" aria-hidden>
          {CONFIRMATION_LABEL}
        </AppText>
        <TextField
          label={CONFIRMATION_LABEL}
          placeholder=""
          autoCapitalize="characters"
          autoCorrect={false}
          value={input}
          onChangeText={setInput}
          style={{ borderColor: colors.decoration }}
        />
      </Card>
      {hasDaysWithoutBackup && (
        <>
          <Notice icon="cloud-off" message="Some days are not backed up yet." />
          <Button
            label="Back up first"
            icon="upload-cloud"
            variant="secondary"
            onPress={() => runAction(backUpNow, BACKUP_FAILURE_DIALOG)}
          />
        </>
      )}
      <Button
        label="Delete everything"
        icon="trash-2"
        disabled={input.trim().toUpperCase() !== CONFIRMATION_WORD}
        onPress={() => runAction(deleteAllData, FAILURE_DIALOG)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 18 }
});
