import { useLingui } from "@lingui/react/macro";
import BackupSection from "../../components/Backup/BackupSection";
import ExportCopyRow from "../../components/Backup/ExportCopyRow";
import RestoreSection from "../../components/Backup/RestoreSection";
import BookRow from "../../components/Book/BookRow";
import ImportRow from "../../components/Import/ImportRow";
import SpreadsheetRow from "../../components/Import/SpreadsheetRow";
import SettingsPage from "../../components/Settings/SettingsPage";
import SettingsSection from "../../components/Settings/SettingsSection";

export default function DataScreen() {
  const { t } = useLingui();
  return (
    <SettingsPage title={t`Backup and export`}>
      <BackupSection />
      <RestoreSection>
        <ImportRow />
      </RestoreSection>
      <SettingsSection title={t({ message: "Export", comment: "A section title, so a noun" })}>
        <ExportCopyRow />
        <SpreadsheetRow />
        <BookRow />
      </SettingsSection>
    </SettingsPage>
  );
}
