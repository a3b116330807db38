import { useEffect, useEffectEvent } from "react";
import { useServices } from "../../contexts/ServicesContext";

/** Calls `listener` with "active", "inactive" or "background" on each change. */
export default function useAppStateChange(listener) {
  const { appState } = useServices();
  const handleChange = useEffectEvent(listener);

  useEffect(() => {
    const subscription = appState.addEventListener("change", (state) => handleChange(state));
    return () => subscription.remove();
  }, [appState]);
}
