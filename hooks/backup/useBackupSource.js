import { useLingui } from "@lingui/react/macro";
import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import { CloudError, createCloudFile } from "../../storage/backup/cloudFile";
import { readBackupFile } from "../../utils/backup/backupFile";
import { BackupFileError } from "../../utils/backup/BackupFileError";
import { describeBackupFileError } from "./fileMessages";
import useCancellableProgress from "./useCancellableProgress";
import { useStoreConnection } from "./useDestination";

/**
 * Finds and reads a backup, and needs no open diary. Each read shows its own progress and errors,
 * and resolves to the parsed file or to null.
 */
export default function useBackupSource() {
  const { t, i18n } = useLingui();
  const { backupStore } = useServices();
  const { showDialog } = useOverlay();
  const runCancellable = useCancellableProgress();
  const connectStore = useStoreConnection();
  const isICloud = backupStore.destinationType === "icloud";

  /** Resolves to `{ backupFile }`, or to null if the read was cancelled or the file refused. */
  async function readWithProgress(readFile) {
    try {
      return await runCancellable(t`Reading the backup`, async (options) => ({
        backupFile: await readFile(options)
      }));
    } catch (error) {
      if (!(error instanceof BackupFileError)) throw error;
      await showDialog(describeBackupFileError(error, i18n));
      return null;
    }
  }

  async function offerRetry(title, message) {
    const actions = [{ label: t`Try again`, value: true }];
    return (await showDialog({ title, message, actions })) ? readCloudBackup() : null;
  }

  const explainUnavailableStore = () =>
    offerRetry(
      t`Couldn't reach the backup`,
      isICloud
        ? t`Check your connection, and that iCloud Drive is turned on for Pencilday.`
        : t`Check your connection, and that your backup folder is still there.`
    );

  const explainMissingFile = () =>
    offerRetry(
      t`No backup found`,
      isICloud
        ? t`There is no Pencilday backup in iCloud Drive yet. On a new phone it can take a few minutes to appear.`
        : t`There is no Pencilday backup in your backup folder. You can choose another folder, or restore from a file.`
    );

  async function readCloudBackup() {
    const connection = await connectStore();
    if (connection === "cancelled") return null;
    if (connection === "unavailable") return explainUnavailableStore();
    try {
      const result = await readWithProgress(({ onProgress, signal }) =>
        createCloudFile(backupStore, signal).readBackup(onProgress)
      );
      return result && (result.backupFile ?? explainMissingFile());
    } catch (error) {
      if (!(error instanceof CloudError)) throw error;
      return explainUnavailableStore();
    }
  }

  return {
    readCloudBackup,

    readPickedBackup: async (file) =>
      (await readWithProgress((options) => readBackupFile(file, options)))?.backupFile ?? null,

    /** Resolves to "cloud", "file" or null. */
    chooseSource: () =>
      showDialog({
        title: t`Restore from where?`,
        message: t`You'll see what the backup holds before anything changes.`,
        actions: [
          { label: isICloud ? t`From iCloud Drive` : t`From your backup folder`, value: "cloud" },
          { label: t`From a file`, value: "file" }
        ]
      })
  };
}
