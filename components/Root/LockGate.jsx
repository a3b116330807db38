import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { RunningActionsContext } from "../../contexts/RunningActionsContext";
import useLock from "../../hooks/lock/useLock";
import useTappedReminder from "../../hooks/reminders/useTappedReminder";
import OverlayHost from "../common/OverlayHost";
import LockCover from "../Lock/LockCover";
import LockScreen from "../Lock/LockScreen";
import RecoveryGate from "../Recovery/RecoveryGate";
import DiaryNavigator from "./DiaryNavigator";

/** While locked, the navigator is not mounted at all, so no route or dialog can show content. */
export default function LockGate() {
  const { isLocked, isCovered, unlock } = useLock();
  const [wasLocked, setWasLocked] = useState(false);
  const [runningActions] = useState(() => new Set());
  const tappedReminder = useTappedReminder();

  function handleUnlock() {
    setWasLocked(true);
    unlock();
  }

  if (isLocked) return <LockScreen onUnlock={handleUnlock} />;
  return (
    <RunningActionsContext value={runningActions}>
      <View style={styles.content} aria-hidden={isCovered} collapsable={false}>
        <OverlayHost>
          <RecoveryGate>
            <DiaryNavigator
              wasLocked={wasLocked}
              // Android delivers a tap before the app is active, when the lock may still follow.
              reminderDate={isCovered ? null : tappedReminder.date}
              onReminderOpened={tappedReminder.clear}
            />
          </RecoveryGate>
        </OverlayHost>
      </View>
      {isCovered && <LockCover />}
    </RunningActionsContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 }
});
