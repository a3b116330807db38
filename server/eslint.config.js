import babelParser from "@babel/eslint-parser";
import js from "@eslint/js";
import prettierConfig from "eslint-config-prettier/flat";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

export default defineConfig([
  globalIgnores(["dist/"]),
  js.configs.recommended,
  prettierConfig,
  { languageOptions: { parser: babelParser, globals: globals.node } },
  {
    files: ["src/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              group: ["**/seed/**", "**/scripts/**", "**/test/**"],
              message: "src/ must run without development dependencies."
            }
          ]
        }
      ]
    }
  }
]);
