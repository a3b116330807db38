const iosConfig = require("./jest.config");

module.exports = {
  ...iosConfig,
  preset: "jest-expo/android",
  roots: ["acceptance", "screens", "integration", "android"].map(
    (directory) => `<rootDir>/test/${directory}`
  ),
  testPathIgnorePatterns: []
};
