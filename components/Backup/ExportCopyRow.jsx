import { useLingui } from "@lingui/react/macro";
import useBackupAction from "../../hooks/backup/useBackupAction";
import useExportFlow from "../../hooks/backup/useExportFlow";
import SettingsRow from "../Settings/SettingsRow";

export default function ExportCopyRow() {
  const { t } = useLingui();
  const { exportCopy } = useExportFlow();
  const runAction = useBackupAction();
  return (
    <SettingsRow
      icon="share"
      label={t`Export a copy`}
      detail={t`One file that Pencilday can restore`}
      isCommand
      onPress={() => runAction(exportCopy)}
    />
  );
}
