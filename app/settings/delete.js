import DeleteAllForm from "../../components/Backup/DeleteAllForm";
import SettingsPage from "../../components/Settings/SettingsPage";

export default function DeleteAllScreen() {
  return (
    <SettingsPage title="Delete all data">
      <DeleteAllForm />
    </SettingsPage>
  );
}
