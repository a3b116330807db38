import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform, StyleSheet } from "react-native";

/** Opens the system dialog while it is mounted. Calls `onClose` with a Date, or with null. */
function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  timeZone,
  firstWeekday,
  uses24HourClock,
  onClose
}) {
  const openPicker = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      timeZoneName: timeZone,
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

function IosPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  timeZone,
  languageTag,
  accentColor,
  onChange
}) {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === "date" ? "inline" : "spinner"}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      timeZoneName={timeZone}
      locale={languageTag}
      accentColor={accentColor}
      onValueChange={(_event, newValue) => onChange(newValue)}
      style={styles.picker}
    />
  );
}

/** The system's date and time picker. Android's is a dialog, and iOS's is a view to put in one. */
export const dateTimePicker =
  Platform.OS === "android"
    ? { hasOwnDialog: true, Picker: AndroidPicker }
    : { hasOwnDialog: false, Picker: IosPicker };

const styles = StyleSheet.create({
  picker: { alignSelf: "center" }
});
