import { mockExpoModule } from "./support/mockExpoModule";
import { startProcess } from "./support/startProcess";

function loadScreenPrivacy(os) {
  const appWindow = { isSecure: false, blurIntensity: 0 };
  const appSwitcherMethods = {
    enableAppSwitcherProtection: async (intensity) => (appWindow.blurIntensity = intensity),
    disableAppSwitcherProtection: async () => (appWindow.blurIntensity = 0)
  };
  mockExpoModule("ExpoScreenCapture", {
    preventScreenCapture: async () => (appWindow.isSecure = true),
    allowScreenCapture: async () => (appWindow.isSecure = false),
    ...(os === "ios" && appSwitcherMethods)
  });
  startProcess(os);
  return { appWindow, ...require("../../services/screenPrivacy") };
}

test.each([
  ["ios", { isSecure: false, blurIntensity: 1 }],
  ["android", { isSecure: true, blurIntensity: 0 }]
])("obscures the snapshot on %s", async (os, expected) => {
  const { appWindow, screenPrivacy } = loadScreenPrivacy(os);
  await screenPrivacy.setEnabled(true);
  expect(appWindow).toEqual(expected);
});

test.each(["ios", "android"])("the last of two overlapping calls applies on %s", async (os) => {
  const { appWindow, screenPrivacy } = loadScreenPrivacy(os);
  await Promise.all([screenPrivacy.setEnabled(true), screenPrivacy.setEnabled(false)]);
  expect(appWindow).toEqual({ isSecure: false, blurIntensity: 0 });
});

test("secures an activity that Android recreated", async () => {
  const { appWindow, screenPrivacy } = loadScreenPrivacy("android");
  await screenPrivacy.setEnabled(true);
  appWindow.isSecure = false;
  await screenPrivacy.setEnabled(true);
  expect(appWindow.isSecure).toBe(true);
});
