import { skipToken, useQuery } from "@tanstack/react-query";
import { useCallback, useMemo, useReducer, useRef } from "react";
import { useToday } from "../../contexts/CalendarContext";
import { useServices } from "../../contexts/ServicesContext";
import { useDiaryStore } from "../../contexts/StorageContext";
import { querySketch } from "../../storage/diary/queries";
import { getToday } from "../../utils/dates/localTime";
import { createWordSketch, hasDraftChanged } from "../../utils/editor/draft";
import { isCompleteDrawing, toSketch } from "../../utils/editor/drawing";
import { createEditorState, reduceEditorState } from "../../utils/editor/editorState";
import { getLibrarySketch } from "../../utils/sketch/library";
import useAppStateChange from "../common/useAppStateChange";
import { getSketchKey } from "../diary/queryKeys";
import useToolErrorToast from "./useToolErrorToast";

/** Returns the Sketch of `selection`, or null while a stored one is being read or is unreadable. */
function useSelectedSketch(selection) {
  const diary = useDiaryStore();
  const sketchId = selection?.sketchId;
  const librarySketch = getLibrarySketch(sketchId);
  const wordSketch = useMemo(
    () => (selection?.type === "generated" ? createWordSketch(selection) : null),
    [selection]
  );
  const { data: storedSketch } = useQuery({
    queryKey: getSketchKey(sketchId),
    queryFn: sketchId && !librarySketch ? () => querySketch(diary, sketchId) : skipToken
  });
  return wordSketch ?? librarySketch ?? storedSketch ?? null;
}

/**
 * Holds the draft. `savedDraft` is the content without changes, and `openedDraft` the content to
 * start with. `sketch` is what Save stores, and `drawnSketch` the canvas if it is complete.
 * utils/editor/editorState.js lists the actions of `dispatch`.
 */
export default function useEditorState({ savedDraft, openedDraft }) {
  const { clock } = useServices();
  const today = useToday();
  const [state, dispatchAction] = useReducer(reduceEditorState, openedDraft, createEditorState);
  const dispatch = useCallback((action) => dispatchAction({ ...action, today }), [today]);
  const { draft } = state;
  const hasChanges = hasDraftChanged(draft, savedDraft);
  useToolErrorToast(state.toolError);

  // "inactive" alone, as under Control Centre, does not interrupt the editing.
  const wasInBackgroundRef = useRef(false);
  useAppStateChange((appState) => {
    if (appState === "inactive") return;
    if (wasInBackgroundRef.current && hasChanges) {
      dispatchAction({ type: "resume", today: getToday(clock) });
    }
    wasInBackgroundRef.current = appState === "background";
  });

  const { drawing, drawingName } = draft;
  const selectedSketch = useSelectedSketch(draft.selection);
  const drawnSketch = useMemo(
    () => (isCompleteDrawing(drawing) ? toSketch(drawing, drawingName) : null),
    [drawing, drawingName]
  );

  return {
    draft,
    dispatch,
    hasChanges,
    sketch: draft.isDrawingSelected && drawnSketch ? drawnSketch : selectedSketch,
    drawnSketch,
    canUndo: state.undoStack.length > 0,
    canRedo: state.redoStack.length > 0
  };
}
