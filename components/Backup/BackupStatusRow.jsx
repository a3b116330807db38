import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import useBackupStatus from "../../hooks/backup/useBackupStatus";
import { useDestination } from "../../hooks/backup/useDestination";
import SettingsRow from "../Settings/SettingsRow";

/** The row of Settings that leads to "Backup and export". */
export default function BackupStatusRow() {
  const { t } = useLingui();
  const { summary, reason } = useBackupStatus();
  const isOnDevice = useDestination()?.isOnDevice;
  return (
    <SettingsRow
      icon={reason ? "cloud-off" : "cloud"}
      label={t`Backup and export`}
      detail={[summary, isOnDevice && t`On this phone only`].filter(Boolean).join("\n")}
      isDetailWarning={Boolean(reason)}
      onPress={() => router.navigate("/settings/data")}
    />
  );
}
