import { useLingui } from "@lingui/react";

/** Returns the language of the interface, one of LANGUAGES. */
export default function useLanguage() {
  return useLingui().i18n.locale;
}
