/**
 * Simulates a new app process on `os`: modules that are required afterwards are evaluated again.
 * Returns that process's react-native module.
 */
export function startProcess(os, version = os === "ios" ? "18.0" : 35) {
  jest.resetModules();
  const reactNative = require("react-native");
  Object.defineProperties(reactNative.Platform, {
    OS: { value: os, configurable: true },
    Version: { value: version, configurable: true }
  });
  return reactNative;
}
