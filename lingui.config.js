const { formatter } = require("@lingui/format-po");

module.exports = {
  sourceLocale: "en",
  locales: ["en"],
  catalogs: [
    { path: "<rootDir>/locales/{locale}/messages", include: ["app", "components", "hooks"] }
  ],
  format: formatter({ lineNumbers: false }),
  orderBy: "origin",
  compileNamespace: "json"
};
