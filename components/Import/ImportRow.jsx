import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import SettingsRow from "../Settings/SettingsRow";

export default function ImportRow() {
  const { t } = useLingui();
  return (
    <SettingsRow
      icon="download"
      label={t`Import a diary`}
      detail={t`From Daylio, Day One and others`}
      onPress={() => router.navigate("/import")}
    />
  );
}
