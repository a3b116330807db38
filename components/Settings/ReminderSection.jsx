import { useDateFormat } from "../../contexts/CalendarContext";
import { useDiaryStore, useStoredState } from "../../contexts/StorageContext";
import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import useExclusiveAction from "../../hooks/common/useExclusiveAction";
import { toInstant, toTimeString } from "../../utils/dates/dates";
import { SETTING_FAILURE_DIALOG } from "./settingFailureDialog";
import SettingsRow from "./SettingsRow";
import SettingsSection from "./SettingsSection";

// The picker needs a whole Date. This one has no DST change in any time zone.
const TIME_PICKER_DATE = "2024-01-10";

export default function ReminderSection() {
  const { notifications, systemSettings, DateTimeDialog } = useServices();
  const { showOverlay } = useOverlay();
  const { formatTime } = useDateFormat();
  const diary = useDiaryStore();
  const runAction = useExclusiveAction();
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
    const instant = await showOverlay((close) => (
      <DateTimeDialog
        title="Remind me at"
        mode="time"
        value={toInstant(TIME_PICKER_DATE, reminderTime)}
        onClose={close}
      />
    ));
    if (instant) await diary.updateSettings({ reminderTime: toTimeString(instant) });
  }

  return (
    <SettingsSection title="Reminder">
      <SettingsRow
        icon="bell"
        label="Evening reminder"
        isOn={reminderOn}
        onPress={() => runAction(toggleReminder, SETTING_FAILURE_DIALOG)}
      />
      {isBlocked && (
        <SettingsRow
          icon="bell-off"
          label="Open phone settings"
          detail="Notifications are turned off for Pencilday."
          isDetailWarning
          onPress={() => systemSettings.open()}
        />
      )}
      <SettingsRow
        icon="clock"
        label="Time"
        value={formatTime(reminderTime)}
        onPress={() => runAction(chooseTime, SETTING_FAILURE_DIALOG)}
      />
    </SettingsSection>
  );
}
