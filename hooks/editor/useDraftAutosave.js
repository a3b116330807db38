import { useEffect, useEffectEvent } from "react";
import { useDiaryStore } from "../../contexts/StorageContext";
import useAppStateChange from "../common/useAppStateChange";

const DEBOUNCE_MS = 300;

/**
 * Keeps the stored draft equal to `draft` (null removes it) while `isClosedRef.current` is false,
 * so that the draft survives a kill or the lock.
 */
export default function useDraftAutosave(draft, isClosedRef) {
  const diary = useDiaryStore();

  function writeDraft() {
    if (isClosedRef.current) return;
    diary.writeDraft(draft).catch((error) => console.warn("The draft could not be stored", error));
  }
  const writeLatestDraft = useEffectEvent(writeDraft);

  useEffect(() => {
    const timer = setTimeout(() => writeLatestDraft(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => () => writeLatestDraft(), []);
  useAppStateChange((appState) => appState !== "active" && writeDraft());
}
