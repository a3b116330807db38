import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useDiaryStore } from "../contexts/EntriesContext";
import { useServices } from "../contexts/ServicesContext";
import { isValidDate } from "../utils/dates";
import { openEditor } from "../utils/navigation";

/** Holds the date of a tapped reminder until the navigator, which the lock unmounts, takes it. */
export function useTappedReminder() {
  const { notifications } = useServices();
  const [date, setDate] = useState(null);

  useEffect(
    () => notifications.subscribeToPress((value) => isValidDate(value) && setDate(value)),
    [notifications]
  );
  return { date, clear: () => setDate(null) };
}

/** Leads to Month after an unlock, and to the editor if a draft or a tapped reminder is waiting. */
export function useStartRoute({ wasLocked, tappedReminder }) {
  const diary = useDiaryStore();
  const pathname = usePathname();
  const [isStarted, setIsStarted] = useState(false);

  const start = useEffectEvent((draft) => {
    if (wasLocked) router.dismissTo("/");
    const isEditorRequested = tappedReminder.date || (pathname === "/editor" && !wasLocked);
    if (draft && !isEditorRequested) openEditor();
    setIsStarted(true);
  });

  useEffect(() => {
    let isMounted = true;
    // If the draft cannot be read now, the editor reports that when it is opened.
    diary
      .readDraft()
      .catch(() => null)
      .then((draft) => isMounted && start(draft));
    return () => {
      isMounted = false;
    };
  }, [diary]);

  const openReminder = useEffectEvent((date) => {
    openEditor({ date });
    tappedReminder.clear();
  });

  useEffect(() => {
    if (isStarted && tappedReminder.date) openReminder(tappedReminder.date);
  }, [isStarted, tappedReminder.date]);
}
