import { useLingui } from "@lingui/react/macro";
import { router, usePathname } from "expo-router";
import { useContext, useEffect, useEffectEvent, useState } from "react";
import { useOverlay } from "../../contexts/OverlayContext";
import { usePickedFile } from "../../contexts/PickedFileContext";
import { RunningActionsContext } from "../../contexts/RunningActionsContext";
import { useDiaryStore } from "../../contexts/StorageContext";
import { openEditor } from "./navigation";

/**
 * Leads to Month after an unlock, and to the editor if a draft or a tapped reminder is waiting.
 * Returns whether that has been done.
 */
export default function useStartRoute({ wasLocked, reminderDate, onReminderOpened }) {
  const { t } = useLingui();
  const diary = useDiaryStore();
  const pathname = usePathname();
  const runningActions = useContext(RunningActionsContext);
  const { closeOverlays, showToast } = useOverlay();
  const { pickedFile } = usePickedFile();
  const [isStarted, setIsStarted] = useState(false);

  const openStartRoute = useEffectEvent((draft) => {
    // An editor that a link has opened offers the draft itself.
    const isDraftOffered = draft && pathname === "/editor";
    if (wasLocked && !isDraftOffered) router.dismissTo("/");
    if (draft && !isDraftOffered && !reminderDate) openEditor({ resume: "draft" });

    // The flow of a picked file starts again by itself.
    if (runningActions.size > 0 && !pickedFile) {
      showToast(t`The diary locked before that was finished`);
    }
    runningActions.clear();
    setIsStarted(true);
  });

  useEffect(() => {
    let isMounted = true;
    // If the draft cannot be read now, the editor reports that when it is opened.
    diary
      .readDraft()
      .catch(() => null)
      .then((draft) => isMounted && openStartRoute(draft));
    return () => {
      isMounted = false;
    };
  }, [diary]);

  const openReminder = useEffectEvent((date) => {
    closeOverlays();
    openEditor({ date });
    onReminderOpened();
  });

  useEffect(() => {
    if (isStarted && reminderDate) openReminder(reminderDate);
  }, [isStarted, reminderDate]);

  return isStarted;
}
