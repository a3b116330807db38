import { mockExpoModule } from "./support/mockExpoModule";
import { startProcess } from "./support/startProcess";

const OPTIONS = { promptMessage: "Unlock your diary" };

function loadAuthenticator(nativeModule) {
  mockExpoModule("ExpoLocalAuthentication", nativeModule);
  startProcess("android");
  return require("../../services/authenticator").authenticator;
}

test.each([
  [0, "none"],
  [1, "passcode"],
  [2, "biometric"],
  [3, "biometric"]
])("security level %i is the capability %s", async (level, expected) => {
  const authenticator = loadAuthenticator({ getEnrolledLevelAsync: async () => level });
  expect(await authenticator.getCapability()).toBe(expected);
});

test.each([
  [{ success: true }, "success"],
  [{ success: false, error: "user_cancel" }, "cancelled"],
  [{ success: false, error: "system_cancel" }, "cancelled"],
  [{ success: false, error: "app_cancel" }, "cancelled"],
  [{ success: false, error: "lockout" }, "failed"],
  [{ success: false, error: "passcode_not_set" }, "failed"],
  [{ success: false, error: "unknown: -1004, User interaction required." }, "failed"]
])("the result %j is %s", async (result, expected) => {
  const authenticator = loadAuthenticator({ authenticateAsync: async () => result });
  expect(await authenticator.authenticate(OPTIONS)).toBe(expected);
});

test("a native rejection is a failure", async () => {
  const authenticateAsync = jest.fn().mockRejectedValue(new Error("MissingActivity"));
  expect(await loadAuthenticator({ authenticateAsync }).authenticate(OPTIONS)).toBe("failed");
});

test("allows class 2 face unlock and the device passcode", async () => {
  const authenticateAsync = jest.fn().mockResolvedValue({ success: true });
  await loadAuthenticator({ authenticateAsync }).authenticate(OPTIONS);
  const [options] = authenticateAsync.mock.calls[0];
  expect(options).toMatchObject({ ...OPTIONS, biometricsSecurityLevel: "weak" });
  expect(options.disableDeviceFallback).toBeFalsy();
});
