import { useLingui } from "@lingui/react/macro";
import { useOverlay } from "../../contexts/OverlayContext";
import { usePickedFile } from "../../contexts/PickedFileContext";
import { useServices } from "../../contexts/ServicesContext";
import { useStorage } from "../../contexts/StorageContext";
import { restoreBackup } from "../../storage/backup/bulkChanges";
import useBackupSource from "./useBackupSource";
import useCancellableProgress from "./useCancellableProgress";
import useMergeFlow from "./useMergeFlow";
import useUndoFlow from "./useUndoFlow";

/** The dialogs of a restore. `overlays` is BACKUP_OVERLAYS. */
export default function useRestoreFlow(overlays) {
  const { t } = useLingui();
  const { notifications } = useServices();
  const { showOverlay } = useOverlay();
  const storage = useStorage();
  const { pickFile } = usePickedFile();
  const runCancellable = useCancellableProgress();
  const { chooseSource, readCloudBackup, readPickedBackup } = useBackupSource();
  const { compareContents, mergeDays } = useMergeFlow(overlays);
  const { announceChange } = useUndoFlow();

  async function replaceDiary(backupFile, plan) {
    // A new phone has not been asked yet, and the reminder would turn itself off.
    if (backupFile.settings.reminderOn) await notifications.requestPermission();
    const isRestored = await runCancellable(t`Restoring your diary`, async (options) => {
      await restoreBackup(storage, { backupFile, plan }, options);
      return true;
    });
    if (isRestored) announceChange(t`Diary restored`);
    return Boolean(isRestored);
  }

  /** Resolves to whether the user restored or merged `backupFile`. */
  async function offerRestore(backupFile, plan) {
    const affectsCloudFile = storage.diary.getState().settings.backupOn && !backupFile.cloudFileId;
    const choice = await showOverlay((onClose) =>
      overlays.renderRestoreDialog({
        plan,
        omissions: backupFile.omissions,
        affectsCloudFile,
        onClose
      })
    );
    if (choice === "merge") return mergeDays(plan, { source: "backup", backupFile });
    return choice === "replace" && replaceDiary(backupFile, plan);
  }

  async function compareAndOffer(backupFile) {
    const plan = backupFile && (await compareContents(backupFile));
    if (plan) await offerRestore(backupFile, plan);
  }

  return {
    offerRestore,

    async startRestore() {
      const source = await chooseSource();
      if (source === "cloud") await compareAndOffer(await readCloudBackup());
      if (source === "file") await pickFile("restore");
    },

    restorePickedFile: async (file) => compareAndOffer(await readPickedBackup(file))
  };
}
