import { useEffect, useRef, useState } from "react";
import { Platform } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useStoredState } from "../../contexts/StorageContext";
import { hasLockTimedOut, readClocks } from "../../utils/lock/lockTimeout";
import useAppStateChange from "../common/useAppStateChange";

/**
 * `isLocked` requires authentication. `isCovered` hides the screen while the app is not in the
 * foreground, so that no frame of the diary shows before the timeout has been checked.
 */
export default function useLock() {
  const { backupFiles, clock, screenPrivacy } = useServices();
  const lockOn = useStoredState((state) => state.settings.lockOn);
  const [isLocked, setIsLocked] = useState(lockOn);
  const [isActive, setIsActive] = useState(true);
  const backgroundStartRef = useRef(null);

  function lockDiary() {
    setIsLocked(true);
    // An open iOS share sheet stays above the lock screen, so the file that it offers is removed.
    if (Platform.OS === "ios") {
      backupFiles
        .clearTemporaryFiles()
        .catch((error) => console.warn("clearTemporaryFiles failed", error));
    }
  }

  useAppStateChange((appState) => {
    setIsActive(appState === "active");
    // "inactive" does not start the timeout: the Face ID prompt itself causes it.
    if (appState === "background") backgroundStartRef.current ??= readClocks(clock);
    if (appState === "active" && backgroundStartRef.current) {
      if (lockOn && hasLockTimedOut(backgroundStartRef.current, readClocks(clock))) {
        lockDiary();
      }
      backgroundStartRef.current = null;
    }
  });

  useEffect(() => {
    screenPrivacy
      .setEnabled(lockOn)
      .catch((error) => console.warn(`screenPrivacy.setEnabled(${lockOn}) failed`, error));
  }, [screenPrivacy, lockOn]);

  return { isLocked, isCovered: lockOn && !isActive, unlock: () => setIsLocked(false) };
}
