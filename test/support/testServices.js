import { randomUUID } from "node:crypto";
import { Keyboard, View } from "react-native";
import { createFakeAuthenticator } from "../../dev/standIns/authenticator";
import { createFakeNotifications } from "../../dev/standIns/notifications";
import { createFakeRecoveryFiles } from "../../dev/standIns/recoveryFiles";
import { createFakeSketchService } from "../../dev/standIns/sketchService";
import { createFakeBackupStore } from "./fakeBackupStore";
import { createFakeKeyValueStore } from "./fakeKeyValueStore";
import { getProcessTimeZone } from "./timeZone";

function createFakeAppState() {
  const listeners = new Set();
  const appState = {
    currentState: "active",
    addEventListener(_type, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    change(state) {
      appState.currentState = state;
      [...listeners].forEach((listener) => listener(state));
    }
  };
  return appState;
}

function createFakeNetwork() {
  const network = {
    isOnline: true,
    subscribe(listener) {
      listener(network.isOnline);
      return () => {};
    }
  };
  return network;
}

/** Tests choose a value by calling the `onClose` prop of the "date-time-dialog" element. */
function FakeDateTimeDialog(props) {
  return <View testID="date-time-dialog" {...props} />;
}

/** The clock follows Jest's fake timers. */
export function createTestServices(overrides = {}) {
  const authenticator = createFakeAuthenticator();
  const sketchService = createFakeSketchService();
  jest.spyOn(authenticator, "authenticate");
  jest.spyOn(sketchService, "requestSketch");

  return {
    appInfo: { version: "1.2.3", privacyPolicyUrl: "https://pencilday.example/privacy" },
    appState: createFakeAppState(),
    authenticator,
    backupFiles: {
      share: jest.fn(async () => {}),
      pick: jest.fn(async () => null),
      clearTemporaryFiles: jest.fn(async () => {})
    },
    backupStore: createFakeBackupStore(),
    clock: {
      now: () => new Date(),
      getMonotonicMs: () => performance.now(),
      getTimeZone: getProcessTimeZone
    },
    createId: randomUUID,
    dateTimePicker: { hasOwnDialog: true, Picker: FakeDateTimeDialog },
    fontScale: { get: () => 1, subscribe: () => () => {} },
    haptics: { playSuccess: jest.fn(), playSelection: jest.fn() },
    images: {
      capture: jest.fn(async () => "file:///cache/capture.png"),
      saveToPhotos: jest.fn(async () => "saved"),
      share: jest.fn(async () => {}),
      release: jest.fn()
    },
    keyboard: Keyboard,
    keyValueStore: createFakeKeyValueStore(),
    locale: {
      getPreferences: () => ({
        languageTag: "en-US",
        firstWeekday: 0,
        uses24HourClock: true
      })
    },
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    printing: {
      readFont: jest.fn(async () => new Uint8Array()),
      createPdf: jest.fn(async () => "file:///cache/Print/book.pdf"),
      sharePdf: jest.fn(async () => {}),
      deletePdf: jest.fn()
    },
    recoveryFiles: createFakeRecoveryFiles(),
    screenPrivacy: { setEnabled: jest.fn(async () => {}) },
    sketchService,
    systemSettings: { open: jest.fn() },
    webBrowser: { open: jest.fn(async () => {}) },
    ...overrides
  };
}
