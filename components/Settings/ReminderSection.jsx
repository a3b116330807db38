import { useLingui } from "@lingui/react/macro";
import { useDateFormat } from "../../contexts/CalendarContext";
import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import { useDiaryStore, useStoredState } from "../../contexts/StorageContext";
import useSettingAction from "../../hooks/settings/useSettingAction";
import DateTimeDialog from "../common/DateTimeDialog";
import SettingsRow from "./SettingsRow";
import SettingsSection from "./SettingsSection";

// The picker needs a date too. This one has no DST change in any time zone.
const TIME_PICKER_DATE = "2024-01-10";

export default function ReminderSection() {
  const { t } = useLingui();
  const { notifications, systemSettings } = useServices();
  const { showOverlay } = useOverlay();
  const { formatTime } = useDateFormat();
  const diary = useDiaryStore();
  const runAction = useSettingAction();
  const { reminderOn, reminderTime } = useStoredState((state) => state.settings);
  const isBlocked = useStoredState((state) => state.deviceState.isReminderBlocked);

  async function toggleReminder() {
    const isGranted = reminderOn || (await notifications.requestPermission());
    await diary.updateState(() => ({
      settings: { reminderOn: !reminderOn && isGranted },
      deviceState: { isReminderBlocked: !isGranted }
    }));
  }

  async function chooseTime() {
    const choice = await showOverlay((close) => (
      <DateTimeDialog
        title={t`Remind me at`}
        mode="time"
        value={{ date: TIME_PICKER_DATE, time: reminderTime }}
        onClose={close}
      />
    ));
    if (choice) await diary.updateSettings({ reminderTime: choice.time });
  }

  return (
    <SettingsSection title={t`Reminder`}>
      <SettingsRow
        icon="bell"
        label={t`Evening reminder`}
        isOn={reminderOn}
        onPress={() => runAction(toggleReminder)}
      />
      {isBlocked && (
        <SettingsRow
          icon="bell-off"
          label={t`Open phone settings`}
          detail={t`Notifications are turned off for Pencilday.`}
          isDetailWarning
          onPress={() => systemSettings.open()}
        />
      )}
      <SettingsRow
        icon="clock"
        label={t`Time`}
        value={formatTime(reminderTime)}
        onPress={() => runAction(chooseTime)}
      />
    </SettingsSection>
  );
}
