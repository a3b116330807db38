import useBackupAction from "../../hooks/backup/useBackupAction";
import usePickedFileHandler from "../../hooks/backup/usePickedFileHandler";
import useRestoreFlow from "../../hooks/backup/useRestoreFlow";
import { BACKUP_OVERLAYS } from "./backupOverlays";

export default function RestoreFileHandler() {
  const { restorePickedFile } = useRestoreFlow(BACKUP_OVERLAYS);
  const runAction = useBackupAction();
  usePickedFileHandler("restore", (file) => runAction(() => restorePickedFile(file)));
  return null;
}
