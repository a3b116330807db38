import { useEffect } from "react";
import { RECOVERY_IDLE_DELAY_MS } from "../../constants/storage";
import { useRecoveryCopy, useStoredState } from "../../contexts/StorageContext";
import useAppStateChange from "../common/useAppStateChange";

const logFailure = (error) => console.warn("The recovery copy was not updated", error);

/** Refreshes the recovery copy when the diary has been idle for a moment, or the app is left. */
export default function useRecoveryCopyRefresh() {
  const recoveryCopy = useRecoveryCopy();
  const revision = useStoredState((state) => state.revision);
  const lockOn = useStoredState((state) => state.settings.lockOn);

  useAppStateChange((appState) => {
    if (appState === "background") recoveryCopy.refreshIfDue().catch(logFailure);
  });

  useEffect(() => {
    const refreshCopy = () => recoveryCopy.refreshIfDue().catch(logFailure);
    const timer = setTimeout(refreshCopy, RECOVERY_IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [recoveryCopy, revision]);

  // A refresh saves the lock state too, but turning the lock on must not wait for one.
  useEffect(() => {
    if (lockOn) recoveryCopy.saveLockState().catch(logFailure);
  }, [recoveryCopy, lockOn]);
}
