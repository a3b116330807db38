// Hermes has no Intl.PluralRules, which Lingui's plurals need.
import "intl-pluralrules";
import { setupI18n } from "@lingui/core";

// Metro bundles every catalogue, but evaluates one only when its function is called.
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
  const { messages } = CATALOG_LOADERS[language]();
  return setupI18n({ locale: language, messages: { [language]: messages } });
}
