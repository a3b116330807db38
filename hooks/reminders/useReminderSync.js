import { useLingui } from "@lingui/react/macro";
import pLimit from "p-limit";
import { useCallback, useEffect, useState } from "react";
import { useToday } from "../../contexts/CalendarContext";
import { useServices } from "../../contexts/ServicesContext";
import { useDiaryStore, useStoredState } from "../../contexts/StorageContext";
import useAppStateChange from "../common/useAppStateChange";
import { reconcileReminders } from "./reconcileReminders";

/** Reconciles reminders on launch, on foreground, and after any change of entries or settings. */
export default function useReminderSync() {
  const { notifications, clock } = useServices();
  const { t } = useLingui();
  const diary = useDiaryStore();
  const today = useToday();
  const revision = useStoredState((state) => state.revision);
  const reminderOn = useStoredState((state) => state.settings.reminderOn);
  const reminderTime = useStoredState((state) => state.settings.reminderTime);
  const body = t`How was today? One line, one drawing.`;
  const channelName = t`Evening reminder`;
  const [enqueue] = useState(() => pLimit(1));

  const syncReminders = useCallback(() => {
    enqueue(reconcileReminders, { diary, notifications, clock, body, channelName }).catch((error) =>
      console.warn("reconcileReminders failed and runs again on the next foreground", error)
    );
  }, [enqueue, diary, notifications, clock, body, channelName]);

  useEffect(syncReminders, [syncReminders, today, revision, reminderOn, reminderTime]);
  useAppStateChange((appState) => appState === "active" && syncReminders());
}
