import { useLingui } from "@lingui/react/macro";
import DeleteAllForm from "../../components/Backup/DeleteAllForm";
import Screen from "../../components/common/Screen";
import TopBar from "../../components/common/TopBar";

export default function DeleteAllScreen() {
  const { t } = useLingui();
  return (
    <Screen avoidsKeyboard>
      <TopBar title={t`Delete all data`} />
      <DeleteAllForm />
    </Screen>
  );
}
