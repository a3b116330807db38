import { mockExpoModule } from "./support/mockExpoModule";
import { startProcess } from "./support/startProcess";

function loadHaptics(nativeModule) {
  mockExpoModule("ExpoHaptics", nativeModule);
  startProcess("ios");
  return require("../../services/haptics").haptics;
}

describe.each([
  ["playSuccess", "notificationAsync", ["success"]],
  ["playSelection", "selectionAsync", []]
])("%s", (method, nativeMethod, expectedArguments) => {
  test("plays the feedback", async () => {
    const play = jest.fn();
    await loadHaptics({ [nativeMethod]: play })[method]();
    expect(play).toHaveBeenCalledWith(...expectedArguments);
  });

  test("resolves when the device fails", async () => {
    const play = jest.fn().mockRejectedValue(new Error("ReactContextLost"));
    await expect(loadHaptics({ [nativeMethod]: play })[method]()).resolves.toBeUndefined();
  });
});
