import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState, Keyboard } from "react-native";
import { appInfo } from "../services/appInfo";
import { clock } from "../services/clock";
import { createId } from "../services/createId";
import { fontScale } from "../services/fontScale";
import { locale } from "../services/locale";
import { createNetwork } from "../services/network";
import { webBrowser } from "../services/webBrowser";
import { createFakeAuthenticator } from "./standIns/authenticator";
import { createBrowserBackupStore } from "./standIns/browserBackupStore";
import BrowserDateTimeDialog from "./standIns/BrowserDateTimeDialog";
import { browserBackupFiles, createBrowserImages } from "./standIns/browserFiles";
import { createBrowserKeyboard } from "./standIns/browserKeyboard";
import { createFakeNotifications } from "./standIns/notifications";
import {
  applyLineBreakStrategy,
  cancelClicksAfterDrag,
  growMultilineFields,
  hideFieldOutlines
} from "./standIns/phoneInput";
import { createBrowserPrinting } from "./standIns/printing";
import { createBrowserRecoveryFiles } from "./standIns/recoveryFiles";

const logCall =
  (name) =>
  async (...values) =>
    console.info(`[stand-in] ${name}`, ...values);

const offlineNetwork = {
  subscribe(listener) {
    listener(false);
    return () => {};
  }
};

function createScenarioAuthenticator(scenarios) {
  const authenticator = createFakeAuthenticator();
  if (scenarios.has("no-biometrics")) authenticator.capability = "passcode";
  if (scenarios.has("no-passcode")) authenticator.capability = "none";
  if (scenarios.has("face-cancelled")) authenticator.result = "cancelled";
  return authenticator;
}

function getScenarioFontScale(scenarios) {
  return [1.5, 2].find((scale) => scenarios.has(`font-scale-${scale}`)) ?? 1;
}

function createFailingLocale() {
  return { getPreferences: () => ({ ...locale.getPreferences(), languageTag: "invalid tag" }) };
}

/** The real adapters that work in a browser, and stand-ins for the rest. */
export function createBrowserServices(scenarios) {
  cancelClicksAfterDrag();
  growMultilineFields();
  hideFieldOutlines();
  applyLineBreakStrategy();
  return {
    appInfo: scenarios.has("privacy-policy")
      ? { ...appInfo, privacyPolicyUrl: "https://example.com/privacy" }
      : appInfo,
    appState: AppState,
    authenticator: createScenarioAuthenticator(scenarios),
    backupFiles: browserBackupFiles,
    backupStore: createBrowserBackupStore(scenarios, clock),
    clock,
    createId,
    dateTimePicker: { hasOwnDialog: true, Picker: BrowserDateTimeDialog },
    fontScale: { ...fontScale, get: () => getScenarioFontScale(scenarios) },
    haptics: { playSuccess: () => {}, playSelection: () => {} },
    images: createBrowserImages({ isDenied: scenarios.has("photos-denied") }),
    keyboard: scenarios.has("keyboard") ? createBrowserKeyboard() : Keyboard,
    keyValueStore: AsyncStorage,
    locale: scenarios.has("render-error") ? createFailingLocale() : locale,
    network: scenarios.has("offline") ? offlineNetwork : createNetwork(),
    notifications: createFakeNotifications({ isPermitted: !scenarios.has("notifications-denied") }),
    printing: createBrowserPrinting(scenarios),
    recoveryFiles: createBrowserRecoveryFiles(),
    screenPrivacy: { setEnabled: logCall("screenPrivacy.setEnabled") },
    systemSettings: { open: logCall("systemSettings.open") },
    webBrowser
  };
}
