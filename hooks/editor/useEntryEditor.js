import { useLingui } from "@lingui/react/macro";
import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useMemo, useRef, useState } from "react";
import { useDateFormat } from "../../contexts/CalendarContext";
import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import { useDiaryStore } from "../../contexts/StorageContext";
import { useVisibleMonth } from "../../contexts/VisibleMonthContext";
import { getMonth } from "../../utils/dates/dates";
import { getToday } from "../../utils/dates/localTime";
import { createUnsavedSketch, hasDraftChanged } from "../../utils/editor/draft";
import { getLibrarySketch } from "../../utils/sketch/library";
import { normalizeEntryText } from "../../utils/text/entryText";
import { goBack } from "../common/navigation";
import useExclusiveAction from "../common/useExclusiveAction";
import useDraftAutosave from "./useDraftAutosave";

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
  const { t } = useLingui();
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
      const isConfirmed = await showDialog({
        title: t`Leave without saving?`,
        message: t`Your changes won't be kept.`,
        actions: [{ label: t`Discard`, value: "discard", isRisky: true }],
        cancelLabel: t`Keep editing`
      });
      if (!isConfirmed) return;
      isClosedRef.current = true;
      diary.writeDraft(null).catch((error) => console.warn("The draft was not removed", error));
    }
    navigation.dispatch(data.action);
  });

  async function confirmDate(date) {
    const [existingEntry] = date === originalDate ? [] : await diary.readEntries([date]);
    if (!existingEntry) return true;
    const day = formatDay(date);
    const line = existingEntry.text;
    return showDialog({
      title: t`Replace this day?`,
      message: t`${day} already says “${line}”`,
      actions: [{ label: t`Replace`, value: true }]
    });
  }

  async function saveDraft() {
    const now = clock.now();
    const date = draft.date ?? getToday(clock);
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
    showToast(t`Saved`);
    showMonth(getMonth(date));
    if (originalDate && date !== originalDate) router.dismissTo(`/day/${date}`);
    else goBack();
  }

  return {
    draft,
    setDraft,
    sketch,
    canSave: text !== "" && sketch !== null,
    save: () =>
      runAction(saveDraft, {
        title: t`Couldn't save this day`,
        message: t`Your line and drawing are still here. Check that your phone has free space and try again.`
      })
  };
}
