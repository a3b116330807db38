import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { useDateFormat } from "../../contexts/CalendarContext";
import { useServices } from "../../contexts/ServicesContext";
import { useColors } from "../../contexts/ThemeContext";
import { fromLocalTime, toLocalTime } from "../../utils/dates/localTime";
import ChoiceDialog from "./ChoiceDialog";

/**
 * The system picker for `mode` "date" or "time". `value` and the optional `minimum` and `maximum`
 * are a local `{ date, time }`. Calls `onClose` with the chosen one, or with null.
 */
export default function DateTimeDialog({ title, mode, value, minimum, maximum, onClose }) {
  const { t } = useLingui();
  const { clock, dateTimePicker } = useServices();
  const { languageTag, firstWeekday, uses24HourClock } = useDateFormat();
  const colors = useColors();
  const timeZone = clock.getTimeZone();
  const [chosenInstant, setChosenInstant] = useState(() => fromLocalTime(value, timeZone));
  const handleClose = (instant) => onClose(instant && toLocalTime(instant, timeZone));

  const picker = (
    <dateTimePicker.Picker
      title={title}
      mode={mode}
      value={chosenInstant}
      minimumDate={minimum && fromLocalTime(minimum, timeZone)}
      maximumDate={maximum && fromLocalTime(maximum, timeZone)}
      timeZone={timeZone}
      languageTag={languageTag}
      firstWeekday={firstWeekday}
      uses24HourClock={uses24HourClock}
      accentColor={colors.primary}
      onChange={setChosenInstant}
      onClose={handleClose}
    />
  );
  if (dateTimePicker.hasOwnDialog) return picker;
  return (
    <ChoiceDialog
      title={title}
      actions={[{ label: t`Done`, value: chosenInstant }]}
      onClose={handleClose}
    >
      {picker}
    </ChoiceDialog>
  );
}
