import { useLingui } from "@lingui/react/macro";
import DeleteAllForm from "../../components/Backup/DeleteAllForm";
import SettingsPage from "../../components/Settings/SettingsPage";

export default function DeleteAllScreen() {
  const { t } = useLingui();
  return (
    <SettingsPage title={t`Delete all data`}>
      <DeleteAllForm />
    </SettingsPage>
  );
}
