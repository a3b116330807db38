import { useDateFormat, useToday } from "../../contexts/CalendarContext";
import { useServices } from "../../contexts/ServicesContext";
import { useDiaryStore, useStoredState } from "../../contexts/StorageContext";
import { describeBackupStatus } from "../../hooks/backup/backupMessages";
import useBackupFlow, { BACKUP_FAILURE_DIALOG } from "../../hooks/backup/useBackupFlow";
import useRestoreFlow from "../../hooks/backup/useRestoreFlow";
import useExclusiveAction from "../../hooks/common/useExclusiveAction";
import SettingsRow from "../Settings/SettingsRow";
import SettingsSection from "../Settings/SettingsSection";

export default function BackupSection() {
  const { backupStore } = useServices();
  const diary = useDiaryStore();
  const state = useStoredState((storedState) => storedState);
  const status = describeBackupStatus(state, useToday(), useDateFormat());
  const { enableBackup, backUpNow, changeDestination, exportCopy } = useBackupFlow();
  const { chooseRestoreSource } = useRestoreFlow();
  const runAction = useExclusiveAction();
  const { backupOn } = state.settings;

  const disableBackup = () => diary.updateSettings({ backupOn: false });
  const createHandler = (action) => () => runAction(action, BACKUP_FAILURE_DIALOG);

  return (
    <SettingsSection title="Backup">
      <SettingsRow
        icon="cloud"
        label="Automatic backup"
        detail={status.text}
        isDetailWarning={status.isWarning}
        isOn={backupOn}
        onPress={createHandler(backupOn ? disableBackup : enableBackup)}
      />
      <SettingsRow icon="upload-cloud" label="Back up now" onPress={createHandler(backUpNow)} />
      {backupStore.canChooseDestination && (
        <SettingsRow
          icon="folder"
          label="Choose backup folder"
          detail="A cloud folder also survives a lost phone"
          onPress={createHandler(changeDestination)}
        />
      )}
      <SettingsRow icon="rotate-ccw" label="Restore" onPress={createHandler(chooseRestoreSource)} />
      <SettingsRow icon="share" label="Export a copy" onPress={createHandler(exportCopy)} />
    </SettingsSection>
  );
}
