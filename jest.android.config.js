const iosConfig = require("./jest.config");

module.exports = {
  ...iosConfig,
  preset: "jest-expo/android",
  roots: ["acceptance", "screens", "android"].map((directory) => `<rootDir>/test/${directory}`),
  testPathIgnorePatterns: []
};
