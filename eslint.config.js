const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const globals = require("globals");

const HERMES_MESSAGE = "Hermes does not implement this API.";

module.exports = defineConfig([
  // server/ has its own ESLint configuration.
  globalIgnores(["server/", "**/dist/", "**/.expo/", "android/", "ios/", "services/api/"]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      "no-restricted-properties": [
        "error",
        { object: "Intl", property: "Segmenter", message: HERMES_MESSAGE },
        { object: "Object", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Map", property: "groupBy", message: HERMES_MESSAGE },
        { property: "toSorted", message: HERMES_MESSAGE }
      ]
    }
  },
  {
    files: ["*.config.js", "dev/*.config.js", "plugins/**", "scripts/**", "test/**"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } }
  }
]);
