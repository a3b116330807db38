import RestoreDialog from "../../components/Backup/RestoreDialog";
import { useDateFormat } from "../../contexts/CalendarContext";
import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import { useBackupManager, useDiaryStore } from "../../contexts/StorageContext";
import { queryAllEntries } from "../../storage/diary/queries";
import { parseBackupFile } from "../../utils/backup/backupFile";
import { BackupFileError } from "../../utils/backup/BackupFileError";
import { describeBackupFileError } from "./backupMessages";

const READING_TITLE = "Reading the backup";

/** The dialogs of a restore. Each function resolves when its last dialog has closed. */
export default function useRestoreFlow() {
  const { backupStore, backupFiles, notifications, haptics } = useServices();
  const { showDialog, showOverlay, showToast, runWithProgress } = useOverlay();
  const diary = useDiaryStore();
  const backupManager = useBackupManager();
  const dateFormat = useDateFormat();
  const { destinationName } = backupStore;

  async function confirmRestore(backupFile) {
    // An unreadable diary must not block the restore that repairs it.
    const localEntries = await queryAllEntries(diary).catch(() => null);
    return showOverlay((close) => (
      <RestoreDialog
        backupEntries={backupFile.entries}
        localEntries={localEntries}
        onClose={close}
      />
    ));
  }

  /** `readText` resolves to the file's text, or to null if there is nothing to restore. */
  async function restoreFrom(readText, isCloudFile) {
    let backupFile;
    try {
      const text = await readText();
      if (text === null) return;
      backupFile = await runWithProgress(READING_TITLE, (onProgress) =>
        parseBackupFile(text, { onProgress })
      );
    } catch (error) {
      if (!(error instanceof BackupFileError)) throw error;
      await showDialog(describeBackupFileError(error, dateFormat));
      return;
    }
    if (!(await confirmRestore(backupFile))) return;

    // A new phone has not been asked yet, and the reminder would turn itself off.
    if (backupFile.settings.reminderOn) await notifications.requestPermission();
    await runWithProgress("Restoring your diary", (onProgress) =>
      backupManager.restoreBackup(backupFile, { isCloudFile, onProgress })
    );
    haptics.playSuccess();
    showToast("Diary restored");
  }

  async function readCloudFile() {
    const connection = (await backupStore.isConnected())
      ? "connected"
      : await backupStore.connect();
    if (connection === "cancelled") return null;
    if (connection === "unavailable") throw new Error(`${destinationName} is unavailable`);

    const text = await runWithProgress(READING_TITLE, () => backupStore.get());
    if (text === null) {
      await showDialog({
        title: "No backup found",
        message: `There is no Pencilday backup in ${destinationName}. On a new phone it can take a few minutes to appear. You can also restore from a file.`
      });
    }
    return text;
  }

  const restoreFromCloud = () => restoreFrom(readCloudFile, true);

  async function chooseRestoreSource() {
    const source = await showDialog({
      title: "Restore from where?",
      message: "You'll see what the backup holds before anything changes.",
      actions: [
        { label: `From ${destinationName}`, value: "cloud" },
        { label: "From a file", value: "file" }
      ]
    });
    if (source === "cloud") await restoreFromCloud();
    if (source === "file") await restoreFrom(() => backupFiles.pick(), false);
  }

  return { chooseRestoreSource, restoreFromCloud };
}
