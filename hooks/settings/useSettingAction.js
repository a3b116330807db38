import { useLingui } from "@lingui/react/macro";
import useExclusiveAction from "../common/useExclusiveAction";

/** Returns `runAction(action)` for an action that changes a setting. See useExclusiveAction. */
export default function useSettingAction() {
  const { t } = useLingui();
  const runAction = useExclusiveAction();
  return (action) =>
    runAction(action, {
      title: t`Couldn't change that`,
      message: t`The setting is as it was. Check that your phone has free space and try again.`
    });
}
