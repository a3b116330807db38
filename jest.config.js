const expoPreset = require("jest-expo/jest-preset");

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/test"],
  testPathIgnorePatterns: ["<rootDir>/test/browser/"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
  transformIgnorePatterns: expoPreset.transformIgnorePatterns,
  testTimeout: 60000
};
