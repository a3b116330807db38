import { useOverlay } from "../../contexts/OverlayContext";
import { ignoreAbortError } from "../../utils/common/abort";

/** Returns runWithProgress with a Cancel button. It resolves to null if the task is cancelled. */
export default function useCancellableProgress() {
  const { runWithProgress } = useOverlay();
  return (title, runTask) =>
    runWithProgress(title, (onProgress, signal) => runTask({ onProgress, signal }), {
      isCancellable: true
    }).catch(ignoreAbortError);
}
