import { act, screen } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";
import {
  TODAY,
  launchApp,
  pressControl,
  pressDay,
  settleApp,
  typeText
} from "../support/appDriver";
import { createEntry, readStoredDiary } from "../support/diaryFixtures";
import { createTestServices } from "../support/testServices";

const DIARY = { entries: [createEntry(TODAY, "Rainy walk")] };

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await settleApp();
}

beforeEach(() => {
  jest.spyOn(BackHandler, "exitApp").mockReset();
});

test.each(["Settings", "Search", "Year view", "Add today"])(
  "leads from %s to Month",
  async (control) => {
    await launchApp({ diary: DIARY });
    await pressControl(control);
    await pressBackButton();
    expect(screen).toHavePathname("/");
  }
);

test("leaves the app from Month", async () => {
  await launchApp();
  await pressBackButton();
  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
});

test("asks before it drops a typed line", async () => {
  await launchApp({ url: "/editor" });
  await typeText("Your line", "Half a thought");
  await pressBackButton();
  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
});

test("a second press keeps the typed line", async () => {
  await launchApp({ url: "/editor" });
  await typeText("Your line", "Half a thought");
  await pressBackButton();
  await pressBackButton();
  expect(screen.getByLabelText("Your line")).toHaveDisplayValue("Half a thought");
});

test("cancels a dialog and stays on its screen", async () => {
  const { keyValueStore } = await launchApp({ diary: DIARY });
  await pressDay(TODAY);
  await pressControl("Delete");
  await pressBackButton();
  expect(screen.queryByText("Delete this day?")).toBeNull();
  expect(screen).toHavePathname(`/day/${TODAY}`);
  expect((await readStoredDiary(keyValueStore)).entries).toHaveLength(1);
});

test("does not get past the lock", async () => {
  const services = createTestServices();
  services.authenticator.result = "cancelled";
  await launchApp({ services, diary: { ...DIARY, settings: { lockOn: true } } });
  await pressBackButton();
  expect(screen.getByText("Your diary is locked")).toBeOnTheScreen();
});
