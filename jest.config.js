const expoPreset = require("jest-expo/jest-preset");

// Packages that ship only ES modules, which Jest must transform.
const ES_MODULE_PACKAGES = [
  "@formatjs",
  "@orama",
  "@streamparser",
  "clipper2-ts",
  "hachure-fill",
  "perfect-freehand",
  "marked",
  "unzipit",
  "htmlparser2",
  "entities",
  "dom"
];
const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/test"],
  testPathIgnorePatterns: ["<rootDir>/test/browser/", "<rootDir>/test/android/"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
  transformIgnorePatterns: [
    `${packagePattern}(?!${ES_MODULE_PACKAGES.join("|")})`,
    ...otherPatterns
  ],
  testTimeout: 60000
};
