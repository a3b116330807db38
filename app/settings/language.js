import { useLingui } from "@lingui/react/macro";
import LanguageList from "../../components/Settings/LanguageList";
import SettingsPage from "../../components/Settings/SettingsPage";

export default function LanguageScreen() {
  const { t } = useLingui();
  return (
    <SettingsPage title={t`Language`}>
      <LanguageList />
    </SettingsPage>
  );
}
