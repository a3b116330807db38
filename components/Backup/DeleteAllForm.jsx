import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useStoredState } from "../../contexts/StorageContext";
import { useColors } from "../../contexts/ThemeContext";
import useBackupAction from "../../hooks/backup/useBackupAction";
import useBackupFlow from "../../hooks/backup/useBackupFlow";
import useDeleteAllFlow from "../../hooks/backup/useDeleteAllFlow";
import useExclusiveAction from "../../hooks/common/useExclusiveAction";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import Notice from "../common/Notice";
import TextField from "../common/TextField";
import { BACKUP_OVERLAYS } from "./backupOverlays";

export default function DeleteAllForm() {
  const { t } = useLingui();
  const colors = useColors();
  const { backUpNow } = useBackupFlow(BACKUP_OVERLAYS);
  const deleteAll = useDeleteAllFlow();
  const runBackupAction = useBackupAction();
  const runAction = useExclusiveAction();
  const [input, setInput] = useState("");
  const dayCount = useStoredState((state) => state.dayCount);
  // With backup on, deleting backs up by itself.
  const offersBackup = useStoredState(
    ({ settings, deviceState }) => dayCount > 0 && !settings.backupOn && deviceState.isBackupPending
  );

  const confirmationWord = t({
    message: "DELETE",
    comment: "The user types this word to confirm deleting everything"
  });
  const confirmationLabel = t`Type ${confirmationWord} to confirm`;
  const failureDialog = {
    title: t`Couldn't delete your data`,
    message: t`Your diary is still on this phone. Please try again.`
  };

  return (
    <>
      <Card style={styles.card}>
        <AppText>
          {t`${plural(dayCount, {
            0: "Every setting on this phone will be erased for good. A backup in your cloud storage is kept.",
            one: "The # day on this phone, its drawing and every setting will be erased for good. A backup in your cloud storage is kept.",
            other:
              "All # days on this phone, their drawings and every setting will be erased for good. A backup in your cloud storage is kept."
          })}`}
        </AppText>
        <AppText variant="label" aria-hidden>
          {confirmationLabel}
        </AppText>
        <TextField
          label={confirmationLabel}
          placeholder=""
          autoCapitalize="characters"
          autoCorrect={false}
          value={input}
          onChangeText={setInput}
          style={{ borderColor: colors.decoration }}
        />
      </Card>
      {offersBackup && (
        <>
          <Notice icon="cloud-off" message={t`Some days are not backed up yet.`} />
          <Button
            label={t`Back up first`}
            icon="upload-cloud"
            variant="secondary"
            onPress={() => runBackupAction(backUpNow)}
          />
        </>
      )}
      <Button
        label={t`Delete everything`}
        icon="trash-2"
        disabled={input.trim().toUpperCase() !== confirmationWord.toUpperCase()}
        onPress={() => runAction(deleteAll, failureDialog)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 18 }
});
