import { useLingui } from "@lingui/react/macro";
import { router, useNavigationContainerRef } from "expo-router";
import { useDateFormat } from "../../contexts/CalendarContext";
import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import { useDiaryStore } from "../../contexts/StorageContext";
import { useVisibleMonth } from "../../contexts/VisibleMonthContext";
import { getMonth, getYear } from "../../utils/dates/dates";
import { getToday } from "../../utils/dates/localTime";
import { normalizeEntryText } from "../../utils/text/entryText";
import { goBack } from "../common/navigation";
import useExclusiveAction from "../common/useExclusiveAction";
import useUndoToast from "./useUndoToast";

/**
 * Returns `saveDraft(chooseSketch)`, which stores `draft` as an entry and closes the editor.
 * `chooseSketch` resolves to the entry's Sketch, or to null to cancel.
 */
export default function useSaveDraft(draft, isClosedRef) {
  const { t } = useLingui();
  const { clock, createId, haptics } = useServices();
  const diary = useDiaryStore();
  const navigationRef = useNavigationContainerRef();
  const { formatDay, formatShortDate } = useDateFormat();
  const { showDialog, showToast } = useOverlay();
  const { showMonth } = useVisibleMonth();
  const showUndoToast = useUndoToast();
  const runAction = useExclusiveAction();
  const { originalDate } = draft;

  /** Resolves to whether the draft may be saved on `date`, which is not its entry's own date. */
  async function confirmDate(date, today, replacedEntry) {
    const day = getYear(date) === getYear(today) ? formatDay(date) : formatShortDate(date);
    // A flight or a corrected clock can put a chosen date in the future.
    if (date > today) {
      await showDialog({
        title: t`That day hasn't come yet`,
        message: t`${day} is in the future where you are now. Choose today or an earlier day.`
      });
      return false;
    }
    if (!replacedEntry) return true;
    const line = replacedEntry.text;
    return showDialog({
      title: t`Replace this day?`,
      message: t`${day} already says “${line}”`,
      actions: [{ label: t`Replace`, value: true }]
    });
  }

  async function writeEntry(date, sketch) {
    const savedAt = clock.now().toISOString();
    // Set before the write, so that no autosave is queued behind the save that clears the draft.
    isClosedRef.current = true;
    try {
      return await diary.saveEntry({
        date,
        text: normalizeEntryText(draft.text),
        mood: draft.mood,
        sketch: { createdAt: savedAt, ...sketch, id: sketch.id ?? createId() },
        originalDate,
        savedAt
      });
    } catch (error) {
      isClosedRef.current = false;
      throw error;
    }
  }

  function followUndoneMove(date) {
    showMonth(getMonth(originalDate));
    const { name, params } = navigationRef.getCurrentRoute();
    if (name === "day/[date]" && params.date === date) router.replace(`/day/${originalDate}`);
  }

  async function saveEntry(chooseSketch) {
    const sketch = isClosedRef.current ? null : await chooseSketch();
    if (!sketch) return;
    const today = getToday(clock);
    const date = draft.date ?? today;
    const isNewDate = date !== originalDate;
    const [replacedEntry] = await diary.readEntries([date]);
    if (isNewDate && !(await confirmDate(date, today, replacedEntry))) return;

    const change = await writeEntry(date, sketch);

    haptics.playSuccess();
    if (isNewDate) showMonth(getMonth(date));
    if (isNewDate && originalDate) {
      showUndoToast(t`Saved`, change, () => followUndoneMove(date));
      router.dismissTo(`/day/${date}`);
      return;
    }
    if (replacedEntry) showUndoToast(t`Saved`, change);
    else showToast(t`Saved`);
    goBack();
  }

  return (chooseSketch) =>
    runAction(() => saveEntry(chooseSketch), {
      title: t`Couldn't save this day`,
      message: t`Your line and drawing are still here. Check that your phone has free space and try again.`
    });
}
