import { startProcess } from "./support/startProcess";

// These libraries need their native module at import, and have adapter tests of their own.
jest.mock("@notifee/react-native", () => ({ AndroidImportance: {} }));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock("expo-media-library", () => ({}));
jest.mock("react-native-view-shot", () => ({}));
jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3" } }));
jest.mock("expo-crypto", () => ({ randomUUID: jest.fn() }));

function createServices(os) {
  const { Linking } = startProcess(os);
  const { createDeviceServices } = require("../../services/createDeviceServices");
  return { Linking, services: createDeviceServices() };
}

test.each([
  ["ios", { destinationType: "icloud" }],
  ["android", { destinationType: "directory" }]
])("selects the backup store of %s", (os, expected) => {
  expect(createServices(os).services.backupStore).toMatchObject(expected);
});

test("reports the configured version", () => {
  expect(createServices("ios").services.appInfo.version).toBe("1.2.3");
});

test("takes each id from the system's generator", () => {
  const { createId } = createServices("ios").services;
  require("expo-crypto")
    .randomUUID.mockReturnValueOnce("first-id")
    .mockReturnValueOnce("second-id");
  expect([createId(), createId()]).toEqual(["first-id", "second-id"]);
});

test("reads the system clock", () => {
  jest.useFakeTimers({ now: new Date("2026-10-22T21:00:00Z") });
  expect(createServices("ios").services.clock.now()).toEqual(new Date("2026-10-22T21:00:00Z"));
});

test("opens the app's page in system settings", async () => {
  const { Linking, services } = createServices("android");
  await services.systemSettings.open();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
