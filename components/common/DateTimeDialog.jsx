import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { useDateFormat } from "../../contexts/CalendarContext";
import { useServices } from "../../contexts/ServicesContext";
import { useColors } from "../../contexts/ThemeContext";
import ChoiceDialog from "./ChoiceDialog";

/** The system picker for `mode` "date" or "time". Calls `onClose` with a Date, or with null. */
export default function DateTimeDialog({ title, value, onClose, ...pickerProps }) {
  const { t } = useLingui();
  const { hasOwnDialog, Picker } = useServices().dateTimePicker;
  const { firstWeekday, uses24HourClock } = useDateFormat();
  const colors = useColors();
  const [chosenValue, setChosenValue] = useState(value);

  if (hasOwnDialog) {
    return (
      <Picker
        {...pickerProps}
        value={value}
        firstWeekday={firstWeekday}
        uses24HourClock={uses24HourClock}
        onClose={onClose}
      />
    );
  }
  return (
    <ChoiceDialog
      title={title}
      actions={[{ label: t`Done`, value: chosenValue }]}
      onClose={onClose}
    >
      <Picker
        {...pickerProps}
        value={chosenValue}
        accentColor={colors.primary}
        onChange={setChosenValue}
      />
    </ChoiceDialog>
  );
}
