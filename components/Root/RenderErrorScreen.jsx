import { I18nProvider } from "@lingui/react";
import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { DEFAULT_LANGUAGE } from "../../constants/languages";
import { useServices } from "../../contexts/ServicesContext";
import useAppFonts from "../../hooks/common/useAppFonts";
import { createI18n } from "../../locales/i18n";
import MessageView from "../common/MessageView";
import Screen from "../common/Screen";

// Reading the phone's language can be the very thing that failed.
function createFallbackI18n(locale) {
  try {
    return createI18n(locale.getPreferences().languageTag.split("-")[0]);
  } catch {
    return createI18n(DEFAULT_LANGUAGE);
  }
}

function ErrorMessage({ onRetry }) {
  const { t } = useLingui();
  // The error can occur before DiaryLoader has loaded the fonts.
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;
  return (
    <Screen>
      <MessageView
        slug="confused"
        title={t`Something slipped`}
        message={t`This page couldn't be shown. Your saved days are safe.`}
        actionLabel={t`Try again`}
        onAction={onRetry}
      />
    </Screen>
  );
}

export default function RenderErrorScreen({ onRetry }) {
  const { locale } = useServices();
  const [i18n] = useState(() => createFallbackI18n(locale));
  return (
    <I18nProvider i18n={i18n}>
      <ErrorMessage onRetry={onRetry} />
    </I18nProvider>
  );
}
