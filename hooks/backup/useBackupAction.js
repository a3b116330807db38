import { useLingui } from "@lingui/react/macro";
import useExclusiveAction from "../common/useExclusiveAction";

/** Returns `runAction(action)` for a backup or restore flow, which explains an unexpected failure. */
export default function useBackupAction() {
  const { t } = useLingui();
  const runExclusiveAction = useExclusiveAction();
  return (action) =>
    runExclusiveAction(action, {
      title: t`That didn't work`,
      message: t`Your diary is unchanged. Check that your phone has free space, then try again.`
    });
}
