import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useOverlay } from "../../contexts/OverlayContext";
import { useDiaryStore } from "../../contexts/StorageContext";
import { listPlanDates } from "../../utils/backup/planMerge";
import useInstantFormat from "./useInstantFormat";
import useMergeFlow from "./useMergeFlow";
import useRestoreFlow from "./useRestoreFlow";

/**
 * The questions about a cloud file that a backup may not overwrite. Each function takes a result
 * of uploadDiary, and resolves to the options for the next attempt, or to null if declined.
 */
export default function useConflictFlow(overlays) {
  const { t } = useLingui();
  const { showDialog, showOverlay } = useOverlay();
  const diary = useDiaryStore();
  const formatInstant = useInstantFormat();
  const { mergeDays } = useMergeFlow(overlays);
  const { offerRestore } = useRestoreFlow(overlays);

  async function askAboutChangedFile() {
    const isAccepted = await showDialog({
      title: t`The backup has just changed`,
      message: t`Another phone saved to it a moment ago, so it was left as it is.`,
      actions: [{ label: t`Look again`, value: true }]
    });
    return isAccepted ? {} : null;
  }

  async function resolveConflict({ cloudBackup, plan }) {
    if (!plan) return askAboutChangedFile();
    const replacedFileId = cloudBackup.cloudFileId;
    if (listPlanDates(plan).local.length === 0) {
      return (await offerRestore(cloudBackup, plan)) ? { replacedFileId, isQuiet: true } : null;
    }

    const dialogProps = { plan, omissions: cloudBackup.omissions };
    const choice = await showOverlay((onClose) =>
      overlays.renderConflictDialog({ ...dialogProps, onClose })
    );
    if (choice === "merge") {
      const isMerged = await mergeDays(plan, { source: "backup", backupFile: cloudBackup });
      return isMerged ? { replacedFileId, isQuiet: true } : null;
    }
    const isConfirmed =
      choice === "replace" &&
      (await showOverlay((onClose) => overlays.renderOverwriteDialog({ ...dialogProps, onClose })));
    return isConfirmed ? { replacedFileId } : null;
  }

  async function askAboutUnreadableFile({ cloudFileId, modifiedAt }) {
    const { dayCount } = diary.getState();
    const date = modifiedAt && formatInstant(modifiedAt).date;
    const label = t`Replace it with ${plural(dayCount, { one: "# day", other: "# days" })}`;
    const isConfirmed = await showDialog({
      title: t`The backup there can't be read`,
      message: date
        ? t`It was saved on ${date}, and may still be downloading. If you replace it, any days in it are lost for good.`
        : t`It may still be downloading. If you replace it, any days in it are lost for good.`,
      actions: dayCount > 0 ? [{ label, value: true, isRisky: true }] : []
    });
    return isConfirmed ? { replacedFileId: cloudFileId } : null;
  }

  return { resolveConflict, askAboutUnreadableFile };
}
