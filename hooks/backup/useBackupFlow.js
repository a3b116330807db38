import { useLingui } from "@lingui/react/macro";
import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import { useBackupManager, useDiaryStore } from "../../contexts/StorageContext";
import useCancellableProgress from "./useCancellableProgress";
import useConflictFlow from "./useConflictFlow";
import { useStoreConnection } from "./useDestination";
import useExportFlow from "./useExportFlow";

/** The dialogs of a backup. `overlays` is BACKUP_OVERLAYS. */
export default function useBackupFlow(overlays) {
  const { t } = useLingui();
  const { backupStore, haptics } = useServices();
  const { showDialog, showToast } = useOverlay();
  const diary = useDiaryStore();
  const backupManager = useBackupManager();
  const runCancellable = useCancellableProgress();
  const connectStore = useStoreConnection();
  const { resolveConflict, askAboutUnreadableFile } = useConflictFlow(overlays);
  const { exportCopy, explainSizeLimit } = useExportFlow();

  async function offerExport() {
    const isAccepted = await showDialog({
      title: t`Couldn't back up`,
      message:
        backupStore.destinationType === "icloud"
          ? t`Pencilday couldn't save to iCloud Drive. Check that it is on and that there is free space, or export a copy to keep wherever you like.`
          : t`Pencilday couldn't save to your backup folder. Check your connection and free space, or export a copy to keep wherever you like.`,
      actions: [{ label: t`Export a copy`, value: true }],
      cancelLabel: t`Not now`
    });
    if (isAccepted) await exportCopy();
  }

  const questionsByStatus = {
    conflict: resolveConflict,
    damaged: resolveConflict,
    unreadable_file: askAboutUnreadableFile
  };

  // `isQuiet` leaves the toast of a merge, with its Undo, on the screen.
  const reportsByStatus = {
    async uploaded({ isQuiet }) {
      // The cloud file had none of the lost days, or the user gave them up.
      if (diary.getState().hasLostDays) await diary.acceptLostDays();
      if (isQuiet) return;
      haptics.playSuccess();
      showToast(t`Backed up`);
    },
    empty: () => showToast(t`There are no days to back up yet`),
    unavailable: offerExport,
    too_large: explainSizeLimit,
    newer_version: () =>
      showDialog({
        title: t`Update the app to back up`,
        message: t`The backup there was made by a newer version of Pencilday, so it was left as it is.`
      }),
    export_failed: () =>
      showDialog({
        title: t`Couldn't back up`,
        message: t`This phone's storage couldn't be read, so the backup was left as it is. Restart Pencilday and try again.`
      })
  };

  /** Resolves to false if the user cancelled the backup or declined a question about it. */
  async function backUp(options = {}) {
    const result = await runCancellable(t`Backing up`, (progressOptions) =>
      backupManager.backUpNow({ ...progressOptions, replacedFileId: options.replacedFileId })
    );
    if (result.status === "cancelled") return false;
    if (questionsByStatus[result.status]) {
      const nextOptions = await questionsByStatus[result.status](result);
      return nextOptions !== null && backUp(nextOptions);
    }
    await reportsByStatus[result.status](options);
    return true;
  }

  async function connectAndBackUp(connectionOptions) {
    const connection = await connectStore(connectionOptions);
    if (connection === "unavailable") await offerExport();
    return connection === "connected" && backUp();
  }

  // Whoever has used the switch needs no invitation to do so.
  const setBackupOn = (backupOn) =>
    diary.updateState(() => ({
      settings: { backupOn },
      deviceState: { isBackupInvitationDismissed: true }
    }));

  return {
    backUpNow: () => connectAndBackUp(),
    changeDestination: () => connectAndBackUp({ choosesAgain: true }),
    disableBackup: () => setBackupOn(false),

    async enableBackup() {
      if (await connectAndBackUp()) await setBackupOn(true);
    }
  };
}
