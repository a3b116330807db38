import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { LANGUAGE_NAMES } from "../../constants/languages";
import useLanguage from "../../hooks/language/useLanguage";
import SettingsRow from "./SettingsRow";

export default function LanguageRow() {
  const { t } = useLingui();
  const language = useLanguage();
  return (
    <SettingsRow
      icon="globe"
      label={t`Language`}
      value={LANGUAGE_NAMES[language]}
      onPress={() => router.navigate("/settings/language")}
    />
  );
}
