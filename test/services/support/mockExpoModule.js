import * as core from "expo-modules-core";

/**
 * Replaces the Expo native module `name`, so that the library's real JavaScript runs above it.
 * Takes effect at the next `startProcess`.
 */
export function mockExpoModule(name, nativeModule) {
  jest.doMock("expo-modules-core", () => ({
    ...core,
    requireNativeModule: (requestedName) =>
      requestedName === name ? nativeModule : core.requireNativeModule(requestedName),
    requireOptionalNativeModule: (requestedName) =>
      requestedName === name ? nativeModule : core.requireOptionalNativeModule(requestedName)
  }));
}
