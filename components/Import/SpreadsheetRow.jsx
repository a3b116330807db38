import { useLingui } from "@lingui/react/macro";
import useBackupAction from "../../hooks/backup/useBackupAction";
import useSpreadsheetExport from "../../hooks/import/useSpreadsheetExport";
import SettingsRow from "../Settings/SettingsRow";

export default function SpreadsheetRow() {
  const { t } = useLingui();
  const exportSpreadsheet = useSpreadsheetExport();
  const runAction = useBackupAction();
  return (
    <SettingsRow
      icon="file-text"
      label={t`Export a spreadsheet`}
      detail={t`Lines, moods and notes as CSV`}
      isCommand
      onPress={() => runAction(exportSpreadsheet)}
    />
  );
}
