import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import BackupStatusRow from "../../components/Backup/BackupStatusRow";
import DrawingsSection from "../../components/Settings/DrawingsSection";
import LanguageRow from "../../components/Settings/LanguageRow";
import LockRow from "../../components/Settings/LockRow";
import ReminderSection from "../../components/Settings/ReminderSection";
import SettingsPage from "../../components/Settings/SettingsPage";
import SettingsRow from "../../components/Settings/SettingsRow";
import SettingsSection from "../../components/Settings/SettingsSection";

export default function SettingsScreen() {
  const { t } = useLingui();
  return (
    <SettingsPage title={t`Settings`}>
      <ReminderSection />
      <DrawingsSection />
      <SettingsSection title={t`Your diary`}>
        <LockRow />
        <BackupStatusRow />
      </SettingsSection>
      <SettingsSection title="Pencilday">
        <LanguageRow />
        <SettingsRow
          icon="info"
          label={t`About`}
          onPress={() => router.navigate("/settings/about")}
        />
      </SettingsSection>
      <SettingsSection>
        <SettingsRow
          icon="trash-2"
          label={t`Delete all data`}
          isDestructive
          onPress={() => router.navigate("/settings/delete")}
        />
      </SettingsSection>
    </SettingsPage>
  );
}
