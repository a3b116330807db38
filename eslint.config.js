const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const linguiPlugin = require("eslint-plugin-lingui");
const globals = require("globals");

const HERMES_MESSAGE = "Hermes does not implement this API.";

// A layer imports only the layers after it. See docs/architecture.md.
const LAYERS = [
  "app",
  "components",
  "hooks",
  "contexts",
  "storage",
  "utils",
  "locales",
  "constants"
];
const TOOLING_DIRECTORIES = ["dev", "test", "scripts", "server"];
const listLayersAbove = (layer) => LAYERS.slice(0, LAYERS.indexOf(layer));
const listSourcePatterns = (directories) =>
  directories.map((directory) => `${directory}/**/*.{js,jsx}`);

const IMPORT_ZONES = [
  ...LAYERS.map((layer) => ({
    target: layer,
    from: [...listLayersAbove(layer), "services", ...TOOLING_DIRECTORIES]
  })),
  { target: "services", from: [...listLayersAbove("utils"), ...TOOLING_DIRECTORIES] }
];

const UNLOCALIZED_STRING_OPTIONS = {
  // Identifiers, codes, routes and keys have no space and no initial capital.
  ignore: ["^(?![A-Z])\\S+$", "^Pencilday$"],
  ignoreNames: ["boxShadow", "testID", "d", "viewBox", "transform"],
  ignoreFunctions: ["console.*", "Error", "require", "StyleSheet.create", "createThemedStyles"]
};

module.exports = defineConfig([
  // server/ has its own ESLint configuration.
  globalIgnores(["server/", "**/dist/", "**/.expo/", "android/", "ios/", "services/api/"]),
  expoConfig,
  prettierConfig,
  {
    files: listSourcePatterns([...LAYERS, "services"]),
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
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
    rules: {
      "import/order": ["error", { alphabetize: { order: "asc", caseInsensitive: true } }]
    }
  },
  {
    files: listSourcePatterns(["storage", "utils", "constants"]),
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react", "react-*", "expo", "expo-*"] }]
    }
  },
  {
    files: listSourcePatterns(["app", "components", "hooks", "contexts"]),
    extends: [linguiPlugin.configs["flat/recommended"]],
    rules: { "lingui/no-unlocalized-strings": ["error", UNLOCALIZED_STRING_OPTIONS] }
  },
  {
    files: ["*.config.js", "dev/*.config.js", "plugins/**", "scripts/**", "test/**"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } }
  }
]);
