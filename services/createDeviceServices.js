import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState, Keyboard, Platform } from "react-native";

import { appInfo } from "./appInfo";
import { authenticator } from "./authenticator";
import { backupFiles } from "./backup/backupFiles";
import { createDirectoryBackupStore } from "./backup/directoryBackupStore";
import { iCloudBackupStore } from "./backup/iCloudBackupStore";
import { clock } from "./clock";
import { createId } from "./createId";
import { dateTimePicker } from "./dateTimePicker";
import { fontScale } from "./fontScale";
import { haptics } from "./haptics";
import { images } from "./images";
import { locale } from "./locale";
import { createNetwork } from "./network";
import { notifications } from "./notifications";
import { printing } from "./printing";
import { recoveryFiles } from "./recoveryFiles";
import { screenPrivacy } from "./screenPrivacy";
import { createSketchService } from "./sketchService";
import { systemSettings } from "./systemSettings";
import { webBrowser } from "./webBrowser";

/** Returns the value of ServicesContext on a phone. */
export function createDeviceServices() {
  return {
    appInfo,
    appState: AppState,
    authenticator,
    backupFiles,
    backupStore:
      Platform.OS === "ios" ? iCloudBackupStore : createDirectoryBackupStore(AsyncStorage),
    clock,
    createId,
    dateTimePicker,
    fontScale,
    haptics,
    images,
    keyboard: Keyboard,
    keyValueStore: AsyncStorage,
    locale,
    network: createNetwork(),
    notifications,
    printing,
    recoveryFiles,
    screenPrivacy,
    sketchService: createSketchService(process.env.EXPO_PUBLIC_SKETCH_API_URL),
    systemSettings,
    webBrowser
  };
}
