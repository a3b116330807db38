// A phone of the platform that Jest runs as. Only its native modules are mocks: the screens, the
// adapters in services/ and the libraries' JavaScript are real.
import { act, screen } from "@testing-library/react-native";
import * as reactNative from "react-native";
import { createICloudDevice } from "../../services/support/createICloudDevice";
import { createNotifeeDevice } from "../../services/support/createNotifeeDevice";
import { launchApp, settleApp } from "../../support/appDriver";
import { seedDiary } from "../../support/diaryFixtures";
import { createFakeKeyValueStore } from "../../support/fakeKeyValueStore";
import { getProcessTimeZone } from "../../support/timeZone";

const { AppState, NativeModules, Platform } = reactNative;

jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3", scheme: "pencilday" } }));
// This subclasses a native class at import, and no test here uses it.
jest.mock("expo-media-library", () => ({}));

function installStorage(values) {
  NativeModules.RNCAsyncStorage = {
    getAllKeys: (respond) => respond(null, [...values.keys()]),
    multiGet: (keys, respond) =>
      respond(
        null,
        keys.map((key) => [key, values.get(key) ?? null])
      ),
    multiSet(pairs, respond) {
      pairs.forEach(([key, value]) => values.set(key, value));
      respond(null);
    },
    multiRemove(keys, respond) {
      keys.forEach((key) => values.delete(key));
      respond(null);
    }
  };
}

function installExpoModule(name, nativeModule) {
  const core = require("expo-modules-core");
  const { requireNativeModule } = core;
  core.requireNativeModule = (requestedName) =>
    requestedName === name ? nativeModule : requireNativeModule(requestedName);
}

const appStateListeners = new Set();
AppState.currentState = "active";
AppState.addEventListener = (_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

const iCloud = createICloudDevice(reactNative);

export const phone = {
  iCloud,
  fileSystem: iCloud.fileSystem,
  notifications: createNotifeeDevice(Platform.OS),
  storage: { values: new Map() },
  recognizesFace: true,
  isSnapshotHidden: false
};

installStorage(phone.storage.values);
Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  getCurrentState: async () => ({ type: "wifi", isConnected: true })
});
phone.notifications.install(reactNative);
installExpoModule("ExpoCrypto", { randomUUID: () => crypto.randomUUID() });
installExpoModule("ExpoLocalization", {
  getLocales: () => [{ languageCode: "en", regionCode: "US" }],
  getCalendars: () => [{ firstWeekday: 1, uses24hourClock: true, timeZone: getProcessTimeZone() }]
});
installExpoModule("ExpoLocalAuthentication", {
  getEnrolledLevelAsync: async () => 3,
  authenticateAsync: async () =>
    phone.recognizesFace ? { success: true } : { success: false, error: "user_cancel" }
});
const hideSnapshot = async () => (phone.isSnapshotHidden = true);
const showSnapshot = async () => (phone.isSnapshotHidden = false);
installExpoModule(
  "ExpoScreenCapture",
  Platform.select({
    ios: { enableAppSwitcherProtection: hideSnapshot, disableAppSwitcherProtection: showSnapshot },
    android: { preventScreenCapture: hideSnapshot, allowScreenCapture: showSnapshot }
  })
);
for (const moduleName of [
  "RNCDatePicker",
  "RNCTimePicker",
  "RNCMaterialDatePicker",
  "RNCMaterialTimePicker"
]) {
  NativeModules[moduleName] = { open: jest.fn(), dismiss: jest.fn(async () => true) };
}

const { createDeviceServices } = require("../../../services/createDeviceServices");
require("../../../services/notifications").registerNotificationHandler();

beforeEach(() => {
  phone.storage.values.clear();
  phone.fileSystem.files.clear();
  phone.iCloud.files.clear();
  phone.recognizesFace = true;
});

/** Like launchApp, on the real adapters. */
export async function launchOnPhone({ diary, ...options } = {}) {
  if (diary) await seedDiary(createFakeKeyValueStore(phone.storage), diary);
  return launchApp({ services: createDeviceServices(), ...options });
}

export function restartOnPhone(options) {
  screen.unmount();
  return launchOnPhone(options);
}

export async function setAppState(state) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await settleApp();
}
