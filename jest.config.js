const expoPreset = require("jest-expo/jest-preset");

// Packages that ship only ES modules, which Jest must transform.
const ES_MODULE_PACKAGES = [
  "clipper2-ts",
  "dom-serializer",
  "domelementtype",
  "domhandler",
  "domutils",
  "entities",
  "htmlparser2",
  "marked"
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
  // With an empty cache, the first screen test of a worker also transforms the app.
  testTimeout: 180000
};
