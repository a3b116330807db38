import { useLingui } from "@lingui/react/macro";
import useBackupAction from "../../hooks/backup/useBackupAction";
import useRestoreFlow from "../../hooks/backup/useRestoreFlow";
import TextLink from "../common/TextLink";
import { BACKUP_OVERLAYS } from "./backupOverlays";

/** Offers Restore on the empty Month, for a new phone. */
export default function RestoreLink() {
  const { t } = useLingui();
  const { startRestore } = useRestoreFlow(BACKUP_OVERLAYS);
  const runAction = useBackupAction();
  return <TextLink label={t`Restore`} onPress={() => runAction(startRestore)} />;
}
