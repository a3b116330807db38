import { useState } from "react";
import { StyleSheet, View } from "react-native";
import useAutomaticBackup from "../../hooks/useAutomaticBackup";
import useLock from "../../hooks/useLock";
import useReminderSync from "../../hooks/useReminderSync";
import { useTappedReminder } from "../../hooks/useStartRoute";
import LockCover from "../Lock/LockCover";
import LockScreen from "../Lock/LockScreen";
import DiaryNavigator from "./DiaryNavigator";

/** While locked, the navigator is not mounted at all, so no route or dialog can show content. */
export default function LockGate() {
  const { isLocked, isCovered, unlock } = useLock();
  const [wasLocked, setWasLocked] = useState(false);
  const tappedReminder = useTappedReminder();
  useReminderSync();
  useAutomaticBackup();

  function handleUnlock() {
    setWasLocked(true);
    unlock();
  }

  if (isLocked) return <LockScreen onUnlock={handleUnlock} />;
  return (
    <>
      <View style={styles.content} aria-hidden={isCovered} collapsable={false}>
        <DiaryNavigator wasLocked={wasLocked} tappedReminder={tappedReminder} />
      </View>
      {isCovered && <LockCover />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 }
});
