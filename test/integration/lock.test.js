import { screen } from "@testing-library/react-native";
import { pressControl, recordToday } from "../support/appDriver";
import { launchOnPhone, phone, restartOnPhone, setAppState } from "./support/phone";

beforeEach(async () => {
  await launchOnPhone();
  await recordToday("A secret");
  await pressControl("Settings");
  await pressControl(/^Face lock/, "switch");
  await pressControl("Back");
});

test("the lock hides the app switcher's snapshot", () => {
  expect(phone.isSnapshotHidden).toBe(true);
});

test("after a minute away, a cancelled face check keeps the diary hidden", async () => {
  phone.recognizesFace = false;
  await setAppState("background");
  jest.setSystemTime(Date.now() + 61 * 1000);
  await setAppState("active");
  expect(screen.getByText("Your diary is locked")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/A secret/, { includeHiddenElements: true })).toBeNull();
});

test("after a restart, a second face check opens the diary", async () => {
  phone.recognizesFace = false;
  await restartOnPhone();
  phone.recognizesFace = true;
  await pressControl("Unlock");
  expect(screen.getByLabelText(/A secret/)).toBeOnTheScreen();
});
