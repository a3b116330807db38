import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useDiaryStore } from "../../contexts/StorageContext";
import { useServices } from "../../contexts/ServicesContext";
import useAppStateChange from "../../hooks/common/useAppStateChange";
import BottomActions from "../common/BottomActions";
import LockCover from "./LockCover";

function getMessages(capability, hasFailed) {
  if (capability === "none") {
    return {
      message: "This phone no longer has a passcode",
      detail: "The lock needs one, so it will be turned off. You can turn it on again in Settings."
    };
  }
  if (capability === "passcode") {
    return {
      message: "Face recognition unavailable",
      detail: "Unlock with your phone's passcode."
    };
  }
  return {
    message: "Your diary is locked",
    detail: hasFailed ? "Try again, or use your phone's passcode." : null
  };
}

export default function LockScreen({ onUnlock }) {
  const { authenticator, appState } = useServices();
  const diary = useDiaryStore();
  const [capability, setCapability] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isPromptOpenRef = useRef(false);
  const hasPromptedRef = useRef(false);

  async function authenticate() {
    if (isPromptOpenRef.current) return;
    isPromptOpenRef.current = true;
    hasPromptedRef.current = true;
    // If the capability is unknown, the prompt decides.
    const currentCapability = await authenticator.getCapability().catch(() => null);
    setCapability(currentCapability);
    if (currentCapability !== "none") {
      const result = await authenticator.authenticate({ promptMessage: "Unlock your diary" });
      if (result === "success") onUnlock();
      else setHasFailed(true);
    }
    isPromptOpenRef.current = false;
  }

  async function openWithoutLock() {
    // The diary opens even if the setting cannot be written. The explanation then shows again.
    await diary.updateSettings({ lockOn: false }).catch(() => {});
    onUnlock();
  }

  // Prompts once by itself: the prompt changes the app state, so each change would prompt again.
  function promptOnce(state) {
    if (state === "active" && !hasPromptedRef.current) authenticate();
  }
  const promptOnMount = useEffectEvent(() => promptOnce(appState.currentState));
  useEffect(() => promptOnMount(), []);
  useAppStateChange(promptOnce);

  const button =
    capability === "none"
      ? { label: "Open my diary", onPress: openWithoutLock }
      : { label: "Unlock", icon: "unlock", onPress: authenticate };

  return (
    <LockCover {...getMessages(capability, hasFailed)}>
      <BottomActions buttons={[button]} />
    </LockCover>
  );
}
