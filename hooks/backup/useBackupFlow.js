import { useDateFormat } from "../../contexts/CalendarContext";
import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import { useBackupManager, useDiaryStore } from "../../contexts/StorageContext";
import { exportDiary } from "../../storage/backup/diaryExport";
import { BackupFileError } from "../../utils/backup/BackupFileError";
import { toDateString } from "../../utils/dates/dates";
import useRestoreFlow from "./useRestoreFlow";

export const BACKUP_FAILURE_DIALOG = {
  title: "That didn't work",
  message:
    "Your diary is unchanged. Check your connection, your cloud storage and your phone's free space, then try again."
};

const TOO_LARGE_DIALOG = {
  title: "Too large to back up",
  message: "The backup file would be over 100 MB, which is more than Pencilday can restore."
};

const createDamageDialog = (consequence) => ({
  title: "Some days can't be read",
  message: `They will be missing from this backup. ${consequence}`,
  actions: [{ label: "Continue without them", value: true, isRisky: true }]
});

/** The dialogs of a backup. Each function resolves when its last dialog has closed. */
export default function useBackupFlow() {
  const { backupStore, backupFiles, clock, haptics } = useServices();
  const { showDialog, showToast, runWithProgress } = useOverlay();
  const diary = useDiaryStore();
  const backupManager = useBackupManager();
  const { formatShortDate } = useDateFormat();
  const { restoreFromCloud } = useRestoreFlow();
  const { destinationName } = backupStore;

  /** The share sheet cannot report a cancel, so this is never recorded as a backup. */
  async function exportCopy() {
    let result;
    try {
      result = await runWithProgress("Preparing the file", (onProgress) =>
        exportDiary(diary, clock.now().toISOString(), { onProgress })
      );
    } catch (error) {
      if (!(error instanceof BackupFileError)) throw error;
      await showDialog(TOO_LARGE_DIALOG);
      return;
    }
    const isComplete = result.damagedIds.length === 0;
    if (isComplete || (await showDialog(createDamageDialog("Keep any older backup too.")))) {
      await backupFiles.share(result.chunks.join(""));
    }
  }

  async function offerExport() {
    const isAccepted = await showDialog({
      title: "Couldn't back up",
      message: `Pencilday couldn't save to ${destinationName}. You can export a copy and keep it wherever you like.`,
      actions: [{ label: "Export a copy", value: true }],
      cancelLabel: "Not now"
    });
    if (isAccepted) await exportCopy();
  }

  async function askAboutForeignFile() {
    // Some Android storage providers report no modification time.
    const modifiedAt = await backupStore.lastModified().catch(() => null);
    const age = modifiedAt ? ` from ${formatShortDate(toDateString(new Date(modifiedAt)))}` : "";
    return showDialog({
      title: "A backup is already there",
      message: `There is a backup${age} in ${destinationName} that this diary didn't write. Overwriting it can't be undone.`,
      actions: [
        { label: "Restore that backup", value: "restore" },
        { label: "Overwrite it", value: "overwrite" }
      ]
    });
  }

  async function backUp(options) {
    const problem = await runWithProgress("Backing up", (onProgress) =>
      backupManager.backUpNow({ ...options, onProgress })
    );
    if (problem === null) {
      haptics.playSuccess();
      showToast("Backed up");
    } else if (problem === "conflict") {
      const choice = await askAboutForeignFile();
      if (choice === "overwrite") await backUp({ ...options, replacesForeignFile: true });
      if (choice === "restore") await restoreFromCloud();
    } else if (problem === "damaged") {
      const dialog = createDamageDialog("The current one may still have them: try Restore first.");
      if (await showDialog(dialog)) await backUp({ ...options, acceptsDamage: true });
    } else if (problem === "too_large") {
      await showDialog(TOO_LARGE_DIALOG);
    } else {
      await offerExport();
    }
  }

  /** Resolves to whether a destination is ready. `forcesChoice` asks for one even if it is. */
  async function connect(forcesChoice) {
    if (!forcesChoice && (await backupStore.isConnected())) return true;
    const result = await backupStore.connect();
    if (result === "unavailable") await offerExport();
    return result === "connected";
  }

  return {
    exportCopy,

    async backUpNow() {
      if (await connect(false)) await backUp({});
    },

    async changeDestination() {
      if (await connect(true)) await backUp({});
    },

    async enableBackup() {
      if (!(await connect(false))) return;
      await diary.updateSettings({ backupOn: true });
      await backUp({});
      // The question about an existing file was declined, or that file had backup turned off.
      await diary.updateState(({ deviceState }) => ({
        settings: { backupOn: deviceState.backupProblem !== "conflict" }
      }));
    }
  };
}
