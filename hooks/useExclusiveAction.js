import { useRef } from "react";
import { useOverlay } from "../contexts/OverlayContext";

/**
 * Returns `runAction(action, failureDialog)`. It ignores a call while another is running, such as
 * a double tap, and shows `failureDialog` if the action rejects.
 */
export default function useExclusiveAction() {
  const { showDialog } = useOverlay();
  const isRunningRef = useRef(false);

  return async function runAction(action, failureDialog) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await action();
    } catch (error) {
      console.warn(failureDialog.title, error);
      showDialog(failureDialog);
    } finally {
      isRunningRef.current = false;
    }
  };
}
