// Hermes has no Intl.PluralRules, which Lingui's plurals need.
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import { i18n } from "@lingui/core";
import englishCatalog from "./en/messages.json";

i18n.loadAndActivate({ locale: "en", messages: englishCatalog.messages });

export { i18n };
