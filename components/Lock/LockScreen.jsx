import { useLingui } from "@lingui/react/macro";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useDiaryStore } from "../../contexts/StorageContext";
import useAppStateChange from "../../hooks/common/useAppStateChange";
import BottomActions from "../common/BottomActions";
import LockCover from "./LockCover";

export default function LockScreen({ onUnlock }) {
  const { t } = useLingui();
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
      const result = await authenticator.authenticate({ promptMessage: t`Unlock your diary` });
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

  function getMessages() {
    if (capability === "none") {
      return {
        message: t`This phone no longer has a passcode`,
        detail: t`The lock needs one, so it will be turned off. You can turn it on again in Settings.`
      };
    }
    if (capability === "passcode") {
      return {
        message: t`Face recognition unavailable`,
        detail: t`Unlock with your phone's passcode.`
      };
    }
    return {
      message: t`Your diary is locked`,
      detail: hasFailed ? t`Try again, or use your phone's passcode.` : null
    };
  }

  const button =
    capability === "none"
      ? { label: t`Open my diary`, onPress: openWithoutLock }
      : { label: t`Unlock`, icon: "unlock", onPress: authenticate };

  return (
    <LockCover {...getMessages()}>
      <BottomActions buttons={[button]} />
    </LockCover>
  );
}
