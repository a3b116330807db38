import { useLingui } from "@lingui/react/macro";
import { useOverlay } from "../../contexts/OverlayContext";
import { useDiaryStore } from "../../contexts/StorageContext";

/**
 * Returns `showUndoToast(message, change, onUndone)`. `change` is the result of `saveEntry` or
 * `deleteEntry`. The toast still works after the calling screen has closed.
 */
export default function useUndoToast() {
  const { t } = useLingui();
  const diary = useDiaryStore();
  const { showDialog, showToast } = useOverlay();

  async function undoChange(change, onUndone) {
    try {
      const isUndone = await diary.undoChange(change);
      showToast(isUndone ? t`Undone` : t`That day has changed since, so nothing was undone`);
      if (isUndone) onUndone?.();
    } catch (error) {
      console.warn("undoChange failed", error);
      // `change` holds the only copy of the earlier days, so a failure must allow a retry.
      const shouldRetry = await showDialog({
        title: t`Couldn't undo that`,
        message: t`Check that your phone has free space and try again.`,
        actions: [{ label: t`Try again`, value: true }]
      });
      if (shouldRetry) await undoChange(change, onUndone);
    }
  }

  return (message, change, onUndone) =>
    showToast(message, { label: t`Undo`, onPress: () => undoChange(change, onUndone) });
}
