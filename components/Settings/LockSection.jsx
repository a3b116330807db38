import { useDiaryStore, useStoredState } from "../../contexts/StorageContext";
import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import useExclusiveAction from "../../hooks/common/useExclusiveAction";
import { SETTING_FAILURE_DIALOG } from "./settingFailureDialog";
import SettingsRow from "./SettingsRow";
import SettingsSection from "./SettingsSection";

const NO_PASSCODE_DIALOG = {
  title: "Set a passcode first",
  message: "The lock uses your phone's face recognition or passcode, and this phone has neither."
};

const NO_BIOMETRICS_DIALOG = {
  title: "Face recognition unavailable",
  message: "The diary can be locked with your phone's passcode instead.",
  actions: [{ label: "Use passcode", value: true }]
};

export default function LockSection() {
  const { authenticator } = useServices();
  const { showDialog, showToast } = useOverlay();
  const diary = useDiaryStore();
  const runAction = useExclusiveAction();
  const lockOn = useStoredState((state) => state.settings.lockOn);

  async function changeLockAfterCheck(promptMessage) {
    if ((await authenticator.authenticate({ promptMessage })) === "success") {
      await diary.updateSettings({ lockOn: !lockOn });
    } else {
      showToast(`The lock is still ${lockOn ? "on" : "off"}`);
    }
  }

  async function enableLock() {
    const capability = await authenticator.getCapability();
    if (capability === "none") await showDialog(NO_PASSCODE_DIALOG);
    else if (capability === "biometric" || (await showDialog(NO_BIOMETRICS_DIALOG))) {
      await changeLockAfterCheck("Lock your diary");
    }
  }

  async function disableLock() {
    // Without a passcode no check can succeed.
    if ((await authenticator.getCapability()) === "none") {
      await diary.updateSettings({ lockOn: false });
    } else {
      await changeLockAfterCheck("Turn off the lock");
    }
  }

  return (
    <SettingsSection title="Privacy">
      <SettingsRow
        icon="lock"
        label="Face lock"
        detail="Locks after a minute away"
        isOn={lockOn}
        onPress={() => runAction(lockOn ? disableLock : enableLock, SETTING_FAILURE_DIALOG)}
      />
    </SettingsSection>
  );
}
