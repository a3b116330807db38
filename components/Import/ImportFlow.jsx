import useBackupAction from "../../hooks/backup/useBackupAction";
import usePickedFileHandler from "../../hooks/backup/usePickedFileHandler";
import useImportFlow from "../../hooks/import/useImportFlow";
import { BACKUP_OVERLAYS } from "../Backup/backupOverlays";
import DateOrderDialog from "./DateOrderDialog";
import ImportPreview from "./ImportPreview";
import MoodMapping from "./MoodMapping";

const OVERLAYS = {
  ...BACKUP_OVERLAYS,
  renderDateQuestion: (props) => <DateOrderDialog {...props} />,
  renderMoodMapping: (props) => <MoodMapping {...props} />,
  renderPreview: (props) => <ImportPreview {...props} />
};

export default function ImportFlow() {
  const importFile = useImportFlow(OVERLAYS);
  const runAction = useBackupAction();
  usePickedFileHandler("import", (file) => runAction(() => importFile(file)));
  return null;
}
