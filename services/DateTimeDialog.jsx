import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import ChoiceDialog from "../components/common/ChoiceDialog";
import { useDateFormat } from "../contexts/CalendarContext";
import { useColors } from "../contexts/ThemeContext";

function AndroidDialog({ mode, value, minimumDate, maximumDate, onClose }) {
  const { firstWeekday, uses24HourClock } = useDateFormat();

  const openPicker = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: uses24HourClock,
      firstDayOfWeek: firstWeekday,
      onValueChange: (_event, chosenValue) => onClose(chosenValue),
      onDismiss: () => onClose(null),
      onError: () => onClose(null)
    })
  );

  useEffect(() => {
    openPicker();
    // The lock unmounts this component, and the native dialog must not outlive it.
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosDialog({ title, mode, value, minimumDate, maximumDate, onClose }) {
  const colors = useColors();
  const [chosenValue, setChosenValue] = useState(value);

  return (
    <ChoiceDialog title={title} actions={[{ label: "Done", value: chosenValue }]} onClose={onClose}>
      <DateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={chosenValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={colors.primary}
        onValueChange={(_event, newValue) => setChosenValue(newValue)}
        style={styles.picker}
      />
    </ChoiceDialog>
  );
}

/** The system picker for `mode` "date" or "time". Calls `onClose` with a Date, or with null. */
export default function DateTimeDialog(props) {
  return Platform.OS === "android" ? <AndroidDialog {...props} /> : <IosDialog {...props} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" }
});
