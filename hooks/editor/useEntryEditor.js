import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useMemo, useRef, useState } from "react";
import { useDateFormat } from "../../contexts/CalendarContext";
import { useDiaryStore } from "../../contexts/StorageContext";
import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import { useVisibleMonth } from "../../contexts/VisibleMonthContext";
import { getMonth, toDateString } from "../../utils/dates/dates";
import { createUnsavedSketch, hasDraftChanged } from "../../utils/editor/draft";
import { normalizeEntryText } from "../../utils/text/entryText";
import { getLibrarySketch } from "../../utils/sketch/library";
import { goBack } from "../common/navigation";
import useDraftAutosave from "./useDraftAutosave";
import useExclusiveAction from "../common/useExclusiveAction";

const DISCARD_DIALOG = {
  title: "Leave without saving?",
  message: "Your changes won't be kept.",
  actions: [{ label: "Discard", value: "discard", isRisky: true }],
  cancelLabel: "Keep editing"
};

const SAVE_FAILURE_DIALOG = {
  title: "Couldn't save this day",
  message:
    "Your line and drawing are still here. Check that your phone has free space and try again."
};

function resolveSketch(selection, strokes, originalSketch) {
  if (!selection) return null;
  if (selection.type !== "existing") return createUnsavedSketch(selection, strokes);
  return selection.sketchId === originalSketch?.id
    ? originalSketch
    : getLibrarySketch(selection.sketchId);
}

/**
 * The editor's state and its save and discard rules. `savedDraft` is the content without changes,
 * `openedDraft` the content to start with, and `originalSketch` the edited entry's sketch.
 */
export default function useEntryEditor({ savedDraft, openedDraft, originalSketch }) {
  const { clock, createId, haptics } = useServices();
  const diary = useDiaryStore();
  const navigation = useNavigation();
  const { formatDay } = useDateFormat();
  const { showDialog, showToast } = useOverlay();
  const { showMonth } = useVisibleMonth();
  const runAction = useExclusiveAction();
  const [draft, setDraft] = useState(openedDraft);
  const isClosedRef = useRef(false);

  const { selection, strokes, originalDate } = draft;
  const sketch = useMemo(
    () => resolveSketch(selection, strokes, originalSketch),
    [selection, strokes, originalSketch]
  );
  const text = normalizeEntryText(draft.text);
  const hasChanges = hasDraftChanged(draft, savedDraft);

  useDraftAutosave(hasChanges ? draft : null, isClosedRef);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isClosedRef.current) {
      if (!(await showDialog(DISCARD_DIALOG))) return;
      isClosedRef.current = true;
      diary.writeDraft(null).catch((error) => console.warn("The draft was not removed", error));
    }
    navigation.dispatch(data.action);
  });

  async function confirmDate(date) {
    const [existingEntry] = date === originalDate ? [] : await diary.readEntries([date]);
    if (!existingEntry) return true;
    return showDialog({
      title: "Replace this day?",
      message: `${formatDay(date)} already says “${existingEntry.text}”`,
      actions: [{ label: "Replace", value: true }]
    });
  }

  async function saveDraft() {
    const now = clock.now();
    const date = draft.date ?? toDateString(now);
    if (isClosedRef.current || !(await confirmDate(date))) return;

    const savedAt = now.toISOString();
    const storedSketch = sketch.id ? sketch : { ...sketch, id: createId(), createdAt: savedAt };
    // Set before the write, so that no autosave is queued behind the save that clears the draft.
    isClosedRef.current = true;
    try {
      await diary.saveEntry({ date, text, sketch: storedSketch, originalDate, savedAt });
    } catch (error) {
      isClosedRef.current = false;
      throw error;
    }

    haptics.playSuccess();
    showToast("Saved");
    showMonth(getMonth(date));
    if (originalDate && date !== originalDate) router.dismissTo(`/day/${date}`);
    else goBack();
  }

  return {
    draft,
    setDraft,
    sketch,
    canSave: text !== "" && sketch !== null,
    save: () => runAction(saveDraft, SAVE_FAILURE_DIALOG)
  };
}
