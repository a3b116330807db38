const { formatter } = require("@lingui/format-po");
const { DEFAULT_LANGUAGE, LANGUAGES } = require("./constants/languages");

module.exports = {
  sourceLocale: DEFAULT_LANGUAGE,
  locales: LANGUAGES,
  catalogs: [
    { path: "<rootDir>/locales/{locale}/messages", include: ["app", "components", "hooks"] }
  ],
  format: formatter({ lineNumbers: false }),
  orderBy: "origin",
  compileNamespace: "json"
};
