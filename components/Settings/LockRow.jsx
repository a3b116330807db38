import { useLingui } from "@lingui/react/macro";
import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import { useDiaryStore, useStoredState } from "../../contexts/StorageContext";
import useSettingAction from "../../hooks/settings/useSettingAction";
import SettingsRow from "./SettingsRow";

export default function LockRow() {
  const { t } = useLingui();
  const { authenticator } = useServices();
  const { showDialog, showToast } = useOverlay();
  const diary = useDiaryStore();
  const runAction = useSettingAction();
  const lockOn = useStoredState((state) => state.settings.lockOn);

  async function changeLockAfterCheck(promptMessage) {
    if ((await authenticator.authenticate({ promptMessage })) === "success") {
      await diary.updateSettings({ lockOn: !lockOn });
    } else {
      showToast(lockOn ? t`The lock is still on` : t`The lock is still off`);
    }
  }

  function confirmPasscodeLock() {
    return showDialog({
      title: t`Face recognition unavailable`,
      message: t`The diary can be locked with your phone's passcode instead.`,
      actions: [{ label: t`Use passcode`, value: true }]
    });
  }

  async function enableLock() {
    const capability = await authenticator.getCapability();
    if (capability === "none") {
      await showDialog({
        title: t`Set a passcode first`,
        message: t`The lock uses your phone's face recognition or passcode, and this phone has neither.`
      });
    } else if (capability === "biometric" || (await confirmPasscodeLock())) {
      await changeLockAfterCheck(t`Lock your diary`);
    }
  }

  async function disableLock() {
    // Without a passcode no check can succeed.
    if ((await authenticator.getCapability()) === "none") {
      await diary.updateSettings({ lockOn: false });
    } else {
      await changeLockAfterCheck(t`Turn off the lock`);
    }
  }

  return (
    <SettingsRow
      icon="lock"
      label={t`Face lock`}
      detail={t`Locks after a minute away`}
      isOn={lockOn}
      onPress={() => runAction(lockOn ? disableLock : enableLock)}
    />
  );
}
