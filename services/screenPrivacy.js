import * as ScreenCapture from "expo-screen-capture";
import pLimit from "p-limit";
import { Platform } from "react-native";

// The default of 0.5 is a partial blur.
const BLUR_INTENSITY = 1;

const runSerially = pLimit(1);

function setAppSwitcherBlur(isEnabled) {
  return isEnabled
    ? ScreenCapture.enableAppSwitcherProtectionAsync(BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

// FLAG_SECURE belongs to the activity, which Android can recreate while JavaScript keeps running.
// The library skips a second "prevent" call unless an "allow" call has reset its state.
async function setSecureFlag(isEnabled) {
  await ScreenCapture.allowScreenCaptureAsync();
  if (isEnabled) await ScreenCapture.preventScreenCaptureAsync();
}

export const screenPrivacy = {
  /** Obscures the app-switcher snapshot. On Android this also blocks screenshots. */
  setEnabled: (isEnabled) =>
    runSerially(Platform.OS === "ios" ? setAppSwitcherBlur : setSecureFlag, isEnabled)
};
