import { useLingui } from "@lingui/react/macro";
import { useOverlay } from "../../contexts/OverlayContext";
import { useDiaryStore } from "../../contexts/StorageContext";
import useCloseScreen from "../common/useCloseScreen";
import useExclusiveAction from "../common/useExclusiveAction";
import { useDayQuery } from "../diary/diaryQueries";
import useUndoToast from "../editor/useUndoToast";

/** Returns a function that confirms, deletes the entry of `date`, closes the screen and offers Undo. */
export default function useDeleteDay(date) {
  const { t } = useLingui();
  const diary = useDiaryStore();
  const { data: day } = useDayQuery(date);
  const { showDialog } = useOverlay();
  const showUndoToast = useUndoToast();
  const closeScreen = useCloseScreen();
  const runAction = useExclusiveAction();

  async function deleteDay() {
    const isConfirmed = await showDialog({
      title: t`Delete this day?`,
      message: day?.entry.hasNote
        ? t`Its line, drawing and note will be removed.`
        : t`Its line and drawing will be removed.`,
      actions: [{ label: t`Delete day`, value: "delete" }],
      cancelLabel: t`Keep it`
    });
    if (!isConfirmed) return;
    const change = await diary.deleteEntry(date);
    closeScreen();
    showUndoToast(t`Day deleted`, change);
  }

  return () =>
    runAction(deleteDay, {
      title: t`Couldn't delete this day`,
      message: t`It is still in your diary. Please try again.`
    });
}
