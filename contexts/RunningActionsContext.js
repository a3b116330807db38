import { createContext } from "react";

/**
 * The Set of actions that useExclusiveAction has started and not finished. It outlives the lock,
 * which unmounts their dialogs, so the user can be told that one was interrupted.
 */
export const RunningActionsContext = createContext(null);
