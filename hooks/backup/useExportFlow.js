import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import { useDiaryStore } from "../../contexts/StorageContext";
import { exportDiary } from "../../storage/backup/diaryExport";
import { BackupFileError } from "../../utils/backup/BackupFileError";
import { describeExportedFile } from "../../utils/backup/backupFormat";
import { getToday } from "../../utils/dates/localTime";
import useCancellableProgress from "./useCancellableProgress";

export default function useExportFlow() {
  const { t } = useLingui();
  const { backupFiles, clock } = useServices();
  const { showDialog } = useOverlay();
  const diary = useDiaryStore();
  const runCancellable = useCancellableProgress();

  const explainSizeLimit = () =>
    showDialog({
      title: t`Too large to back up`,
      message: t`The backup file would be over 100 MB, which is more than Pencilday can restore.`
    });

  const confirmPartialCopy = (dayCount) =>
    showDialog({
      title: t`Some days can't be read`,
      message: t`This copy will hold only the ${plural(dayCount, { one: "# readable day", other: "# readable days" })}. Keep any older backup too.`,
      actions: [{ label: t`Export these days`, value: true }]
    });

  /** `createExport(options)` resolves like exportDiary. `fileDescription` is for backupFiles.share. */
  async function shareExport(createExport, fileDescription) {
    try {
      const copy = await runCancellable(t`Preparing the file`, createExport);
      if (!copy) return;
      const isComplete = copy.damagedIds.length === 0 && !diary.getState().hasLostDays;
      if (isComplete || (await confirmPartialCopy(copy.dayCount))) {
        await backupFiles.share(copy.chunks, fileDescription);
      }
    } catch (error) {
      if (!(error instanceof BackupFileError)) throw error;
      await explainSizeLimit();
    }
  }

  // The share sheet cannot report a cancel, so a copy is never recorded as a backup.
  const exportCopy = () =>
    shareExport(
      (options) => exportDiary(diary, clock.now().toISOString(), options),
      describeExportedFile(getToday(clock))
    );

  return { exportCopy, shareExport, explainSizeLimit };
}
