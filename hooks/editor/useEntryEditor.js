import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useOverlay } from "../../contexts/OverlayContext";
import { useDiaryStore } from "../../contexts/StorageContext";
import useDraftAutosave from "./useDraftAutosave";
import useEditorState from "./useEditorState";
import useSaveDraft from "./useSaveDraft";

/** Returns useEditorState's values and `saveDraft`. Stores the draft, and asks before discarding it. */
export default function useEntryEditor(session) {
  const { t } = useLingui();
  const diary = useDiaryStore();
  const navigation = useNavigation();
  const { showDialog } = useOverlay();
  const editorState = useEditorState(session);
  const { draft, hasChanges } = editorState;
  const isClosedRef = useRef(false);
  const saveDraft = useSaveDraft(draft, isClosedRef);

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

  return { ...editorState, saveDraft };
}
