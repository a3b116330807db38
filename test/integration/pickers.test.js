import { fireEvent, screen } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";
import { pressControl } from "../support/appDriver";
import { readStoredDiary } from "../support/diaryFixtures";
import { launchOnPhone, phone } from "./support/phone";

async function pickOnIos(controlName, timestamp) {
  await pressControl(controlName);
  const picker = screen.UNSAFE_getByType("RNDateTimePicker");
  const nativeOptions = picker.props;
  fireEvent(picker, "change", { nativeEvent: { timestamp } });
  await pressControl("Done");
  return nativeOptions;
}

async function pickOnAndroid(controlName, timestamp) {
  const { RNCDatePicker, RNCTimePicker } = NativeModules;
  RNCDatePicker.open.mockResolvedValue({ action: "dateSetAction", timestamp });
  RNCTimePicker.open.mockResolvedValue({ action: "timeSetAction", timestamp });
  await pressControl(controlName);
  return RNCDatePicker.open.mock.lastCall?.[0];
}

/** Opens the picker behind `controlName`, picks `timestamp` and resolves to the native options. */
const pickInstant = Platform.select({ ios: pickOnIos, android: pickOnAndroid });

test("the editor shows the picked date", async () => {
  await launchOnPhone({ url: "/editor" });
  await pickInstant(/^Today/, Date.parse("2026-10-05T12:00"));
  expect(screen.getByText("Oct 5")).toBeOnTheScreen();
});

test("the date picker ends with today", async () => {
  await launchOnPhone({ url: "/editor" });
  const { maximumDate } = await pickInstant(/^Today/, Date.parse("2026-10-05T12:00"));
  expect(maximumDate).toBe(Date.parse("2026-10-22T23:59"));
});

test("the picked reminder time is stored", async () => {
  await launchOnPhone({ url: "/settings" });
  await pickInstant(/^Time/, Date.parse("2024-01-10T19:30"));
  expect((await readStoredDiary(phone.storage)).settings.reminderTime).toBe("19:30");
});
