import { useLingui } from "@lingui/react/macro";
import { useServices } from "../../contexts/ServicesContext";
import useExclusiveAction from "../../hooks/common/useExclusiveAction";
import Card from "../common/Card";
import SettingsRow from "./SettingsRow";

/** Absent from a build without a policy URL. A production build must have one. */
export default function PrivacyPolicyLink() {
  const { t } = useLingui();
  const { appInfo, webBrowser } = useServices();
  const runAction = useExclusiveAction();
  const url = appInfo.privacyPolicyUrl;
  if (!url) return null;

  function openPolicy() {
    runAction(() => webBrowser.open(url), {
      title: t`Couldn't open the page`,
      message: t`You can read it in any browser at ${url}`
    });
  }

  return (
    <Card>
      <SettingsRow icon="shield" label={t`Privacy policy`} onPress={openPolicy} />
    </Card>
  );
}
