import { useLingui } from "@lingui/react/macro";
import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import { UnreadableValueError } from "../../storage/keyValue/storageErrors";
import { RAW_EXPORT_FILE, exportRawStorage } from "../../storage/repair/rawExport";
import { repairStorage } from "../../storage/repair/repairStorage";
import useExclusiveAction from "../common/useExclusiveAction";
import useDeviceCheck from "../lock/useDeviceCheck";

/** The ways forward when the diary failed to open with `error`. Each reports its own failure. */
export default function useRepairActions(error, reopenDiary) {
  const { t } = useLingui();
  const { backupFiles, keyValueStore } = useServices();
  const { runWithProgress, showDialog } = useOverlay();
  const runAction = useExclusiveAction();
  const checkDevice = useDeviceCheck();

  // The lock setting cannot be read, so it is assumed to be on.
  const runVerified = (action) =>
    runAction(async () => (await checkDevice(t`Unlock your diary`)) && action(), {
      title: t`That didn't work`,
      message: t`No day has been removed. Check that your phone has free space, restart it and try again.`
    });

  const confirmSkipping = () =>
    showDialog({
      title: t`Open what can be read?`,
      message: t`Your phone can't read one part of the diary. The rest will open, and that part will be left out for good unless a backup has it.`,
      actions: [{ label: t`Open the rest`, value: true, isRisky: true }]
    });

  async function repairDiary({ startsRestore }) {
    const skipsUnreadableValues = error instanceof UnreadableValueError;
    if (skipsUnreadableValues && !(await confirmSkipping())) return;
    await runWithProgress(t`Recovering your days`, () => repairStorage(keyValueStore));
    reopenDiary({ skipsUnreadableValues, startsRestore });
  }

  async function exportRawData() {
    const chunks = await runWithProgress(t`Gathering the data`, (onProgress) =>
      exportRawStorage(keyValueStore, onProgress)
    );
    await backupFiles.share(chunks, RAW_EXPORT_FILE);
  }

  return {
    recoverDiary: () => runVerified(() => repairDiary({ startsRestore: false })),
    // The diary is repaired first, so that the restore can offer to keep the days on this phone.
    restoreBackup: () => runVerified(() => repairDiary({ startsRestore: true })),
    exportRawData: () => runVerified(exportRawData)
  };
}
