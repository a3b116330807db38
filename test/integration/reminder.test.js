import { act, screen } from "@testing-library/react-native";
import { pressControl } from "../support/appDriver";
import { launchOnPhone, phone, setAppState } from "./support/phone";

async function enableReminder(settings) {
  await launchOnPhone({ diary: { settings } });
  await pressControl("Settings");
  await pressControl("Evening reminder", "switch");
  await setAppState("background");
}

async function tapReminder(date, tapTime) {
  phone.notifications.fireTrigger(date);
  jest.setSystemTime(new Date(tapTime));
  await act(async () => phone.notifications.press(date, { isBackground: true }));
  await setAppState("active");
}

test("a reminder that is tapped the next morning opens the editor on its own day", async () => {
  await enableReminder();
  await tapReminder("2026-10-22", "2026-10-23T08:00");
  expect(screen).toHavePathnameWithParams("/editor?date=2026-10-22");
});

test("a tapped reminder waits for the unlock", async () => {
  await enableReminder({ lockOn: true });
  phone.recognizesFace = false;
  await tapReminder("2026-10-24", "2026-10-24T21:05");
  expect(screen.queryByLabelText("Your line")).toBeNull();

  phone.recognizesFace = true;
  await pressControl("Unlock");
  expect(screen.getByLabelText("Your line")).toBeOnTheScreen();
});
