import { createContext, useContext } from "react";

export const OverlayContext = createContext(null);

/**
 * Returns the functions of OverlayHost:
 * - `showToast(message, action)`, with an optional `{ label, onPress }` button
 * - `showDialog({ title, message, actions, cancelLabel })` resolves to the `value` of the chosen
 *   action, or to null
 * - `showOverlay((close) => element)` resolves to the value passed to `close`
 * - `closeOverlays()` dismisses every dialog and overlay
 * - `runWithProgress(title, (onProgress, signal) => promise, { isCancellable })` blocks the screen
 *   until the promise settles. Cancel aborts `signal`
 */
export function useOverlay() {
  return useContext(OverlayContext);
}
