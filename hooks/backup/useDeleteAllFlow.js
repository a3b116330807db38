import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import { useStorage } from "../../contexts/StorageContext";
import { deleteAllData, finishPendingBackup } from "../../storage/backup/deleteAll";
import useDeviceCheck from "../lock/useDeviceCheck";
import useCancellableProgress from "./useCancellableProgress";

/** Returns `deleteAll()`: the device check, the waiting backup, then the deletion. */
export default function useDeleteAllFlow() {
  const { t } = useLingui();
  const { backupFiles } = useServices();
  const { showDialog, showToast, runWithProgress } = useOverlay();
  const storage = useStorage();
  const runCancellable = useCancellableProgress();
  const checkDevice = useDeviceCheck();

  // Deleting turns the lock off, and Restore would then open the diary to anyone.
  const checkIdentity = () =>
    !storage.diary.getState().settings.lockOn || checkDevice(t`Delete all data`);

  function confirmLoss(lostDayCount) {
    const { dayCount } = storage.diary.getState();
    return showDialog({
      title: t`${plural(lostDayCount, { one: "Lose # day for good?", other: "Lose # days for good?" })}`,
      message: t`The backup couldn't be finished. Of the ${plural(dayCount, { one: "# day", other: "# days" })} on this phone, ${plural(lostDayCount, { one: "# is", other: "# are" })} not backed up.`,
      actions: [{ label: t`Delete anyway`, value: true, isRisky: true }]
    });
  }

  async function confirmUnrecoveredDays() {
    const offer = await storage.recoveryCopy.findOffer();
    if (!offer) return true;
    const { dayCount } = offer;
    return showDialog({
      title: t`${plural(dayCount, { one: "Lose # day for good?", other: "Lose # days for good?" })}`,
      message: t`The recovery copy holds days that you haven't recovered. It will be erased too.`,
      actions: [{ label: t`Delete anyway`, value: true, isRisky: true }]
    });
  }

  async function finishBackup() {
    const { isCancelled, lostDayCount } = await runCancellable(t`Backing up first`, (options) =>
      finishPendingBackup(storage, options)
    );
    return !isCancelled && (lostDayCount === 0 || confirmLoss(lostDayCount));
  }

  return async function deleteAll() {
    const isConfirmed =
      (await checkIdentity()) && (await confirmUnrecoveredDays()) && (await finishBackup());
    if (!isConfirmed) {
      showToast(t`Nothing was deleted`);
      return;
    }
    const { isOldDiaryRemoved } = await runWithProgress(t`Deleting`, async () => {
      await backupFiles.clearTemporaryFiles();
      return deleteAllData(storage);
    });
    router.dismissTo("/");
    showToast(isOldDiaryRemoved ? t`All data deleted` : t`Deleting will finish at the next start`);
  };
}
