import { I18nProvider } from "@lingui/react";
import { useMemo } from "react";
import { useStoredState } from "../../contexts/StorageContext";
import usePhonePreferences from "../../hooks/language/usePhonePreferences";
import { createI18n } from "../../locales/i18n";

/** Translates `children` into `chosenLanguage`, or else into the phone's language. */
export default function LanguageProvider({ chosenLanguage, children }) {
  const phoneLanguage = usePhonePreferences().language;
  const language = chosenLanguage ?? phoneLanguage;
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nProvider i18n={i18n}>{children}</I18nProvider>;
}

/** Applies the Language setting, which is known only once the diary is open. */
export function StoredLanguageProvider({ children }) {
  const chosenLanguage = useStoredState((state) => state.settings.language);
  return <LanguageProvider chosenLanguage={chosenLanguage}>{children}</LanguageProvider>;
}
