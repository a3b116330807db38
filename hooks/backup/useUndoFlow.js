import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import { useStorage } from "../../contexts/StorageContext";
import { undoBulkChange } from "../../storage/backup/bulkChanges";
import useBackupAction from "./useBackupAction";
import useCancellableProgress from "./useCancellableProgress";

/** Undoes the last restore, merge or import. */
export default function useUndoFlow() {
  const { t } = useLingui();
  const { haptics } = useServices();
  const { showDialog, showToast } = useOverlay();
  const storage = useStorage();
  const runAction = useBackupAction();
  const runCancellable = useCancellableProgress();

  async function undoChange() {
    const isUndone = await runCancellable(t`Putting your diary back`, (options) =>
      undoBulkChange(storage, options)
    );
    if (isUndone === null) return;
    showToast(isUndone ? t`Your diary is as it was` : t`That can't be undone any more`);
  }

  return {
    /** Reports a finished change, with Undo if the recovery copy could be written before it. */
    announceChange(message) {
      const { undoPoint } = storage.diary.getState().deviceState;
      haptics.playSuccess();
      showToast(message, undoPoint && { label: t`Undo`, onPress: () => runAction(undoChange) });
    },

    async confirmUndo() {
      const { dayCount, deviceState } = storage.diary.getState();
      const earlierDayCount = deviceState.undoPoint.dayCount;
      const isConfirmed = await showDialog({
        title: t`Put your diary back as it was?`,
        message: t`This phone has ${plural(dayCount, { one: "# day", other: "# days" })} now, and will go back to the ${plural(earlierDayCount, { one: "# day", other: "# days" })} it had before.`,
        actions: [{ label: t`Put it back`, value: true, isRisky: true }]
      });
      if (isConfirmed) await undoChange();
    }
  };
}
