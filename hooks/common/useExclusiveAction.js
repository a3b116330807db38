import { useContext, useRef } from "react";
import { useOverlay } from "../../contexts/OverlayContext";
import { RunningActionsContext } from "../../contexts/RunningActionsContext";

/**
 * Returns `runAction(action, failureDialog)`. It ignores a call while another is running, such as
 * a double tap, and shows `failureDialog` if the action rejects.
 */
export default function useExclusiveAction() {
  const { showDialog } = useOverlay();
  const runningActions = useContext(RunningActionsContext);
  const isRunningRef = useRef(false);

  return async function runAction(action, failureDialog) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    runningActions.add(action);
    try {
      await action();
    } catch (error) {
      console.warn(`The action ${action.name} failed`, error);
      showDialog(failureDialog);
    } finally {
      isRunningRef.current = false;
      runningActions.delete(action);
    }
  };
}
