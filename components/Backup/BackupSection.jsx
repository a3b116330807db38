import { useLingui } from "@lingui/react/macro";
import { useServices } from "../../contexts/ServicesContext";
import { useStoredState } from "../../contexts/StorageContext";
import useBackupAction from "../../hooks/backup/useBackupAction";
import useBackupFlow from "../../hooks/backup/useBackupFlow";
import useBackupStatus from "../../hooks/backup/useBackupStatus";
import { useDestination } from "../../hooks/backup/useDestination";
import SettingsRow from "../Settings/SettingsRow";
import SettingsSection from "../Settings/SettingsSection";
import { BACKUP_OVERLAYS } from "./backupOverlays";

function DirectoryRow({ onPress }) {
  const { t } = useLingui();
  const destination = useDestination();

  function describeDestination() {
    if (!destination) return t`A cloud folder also survives a lost phone`;
    if (!destination.isOnDevice) return destination.name ?? t`A folder in another app`;
    return [destination.name, t`On this phone only`].filter(Boolean).join(" · ");
  }

  return (
    <SettingsRow
      icon="folder"
      label={destination ? t`Backup folder` : t`Choose backup folder`}
      detail={describeDestination()}
      isDetailWarning={destination?.isOnDevice}
      onPress={onPress}
    />
  );
}

export default function BackupSection() {
  const { t } = useLingui();
  const { destinationType } = useServices().backupStore;
  const backupOn = useStoredState((state) => state.settings.backupOn);
  const { summary, reason } = useBackupStatus();
  const { enableBackup, disableBackup, backUpNow, changeDestination } =
    useBackupFlow(BACKUP_OVERLAYS);
  const runAction = useBackupAction();

  return (
    <SettingsSection title={destinationType === "icloud" ? t`Backup to iCloud Drive` : t`Backup`}>
      <SettingsRow
        icon={reason ? "cloud-off" : "cloud"}
        label={t`Automatic backup`}
        detail={[summary, reason].filter(Boolean).join("\n")}
        isDetailWarning={Boolean(reason)}
        isOn={backupOn}
        onPress={() => runAction(backupOn ? disableBackup : enableBackup)}
      />
      <SettingsRow
        icon="upload-cloud"
        label={t`Back up now`}
        isCommand
        onPress={() => runAction(backUpNow)}
      />
      {destinationType === "directory" && (
        <DirectoryRow onPress={() => runAction(changeDestination)} />
      )}
    </SettingsSection>
  );
}
