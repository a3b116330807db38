// Hermes has no Intl.PluralRules, which Lingui's plurals need.
import "@formatjs/intl-pluralrules/polyfill-force.js";
import { setupI18n } from "@lingui/core";

// Metro bundles every module below, but evaluates one only when its function is called.
const PLURAL_RULE_LOADERS = {
  en: () => require("@formatjs/intl-pluralrules/locale-data/en.js"),
  es: () => require("@formatjs/intl-pluralrules/locale-data/es.js"),
  pt: () => require("@formatjs/intl-pluralrules/locale-data/pt.js"),
  fr: () => require("@formatjs/intl-pluralrules/locale-data/fr.js"),
  de: () => require("@formatjs/intl-pluralrules/locale-data/de.js"),
  ja: () => require("@formatjs/intl-pluralrules/locale-data/ja.js"),
  ko: () => require("@formatjs/intl-pluralrules/locale-data/ko.js"),
  zh: () => require("@formatjs/intl-pluralrules/locale-data/zh.js")
};

const CATALOG_LOADERS = {
  en: () => require("./en/messages.json"),
  es: () => require("./es/messages.json"),
  pt: () => require("./pt/messages.json"),
  fr: () => require("./fr/messages.json"),
  de: () => require("./de/messages.json"),
  ja: () => require("./ja/messages.json"),
  ko: () => require("./ko/messages.json"),
  zh: () => require("./zh/messages.json")
};

/** Returns a Lingui instance that translates into `language`. */
export function createI18n(language) {
  PLURAL_RULE_LOADERS[language]();
  const { messages } = CATALOG_LOADERS[language]();
  return setupI18n({ locale: language, messages: { [language]: messages } });
}
