import { useLingui } from "@lingui/react/macro";
import { useServices } from "../../contexts/ServicesContext";
import { useDiaryStore, useStoredState } from "../../contexts/StorageContext";
import useBackupAction from "../../hooks/backup/useBackupAction";
import useBackupFlow from "../../hooks/backup/useBackupFlow";
import useBackupStatus from "../../hooks/backup/useBackupStatus";
import { getBackupNotice } from "../../utils/backup/backupNotice";
import ActionCard from "../common/ActionCard";
import { BACKUP_OVERLAYS } from "./backupOverlays";

function NoticeCard({ notice, style }) {
  const { t } = useLingui();
  const diary = useDiaryStore();
  const { summary, reason } = useBackupStatus();
  const { enableBackup, backUpNow } = useBackupFlow(BACKUP_OVERLAYS);
  const runAction = useBackupAction();

  const dismissInvitation = () =>
    diary.updateState(() => ({ deviceState: { isBackupInvitationDismissed: true } }), {
      isBestEffort: true
    });

  const stoppedProps = {
    title: t`Backup has stopped`,
    detail: reason,
    actionLabel: t`Try again`,
    onAction: () => runAction(backUpNow)
  };
  const noticeProps = {
    invitation: {
      title: t`Keep your days safe`,
      detail: t`Backup is off.`,
      actionLabel: t`Turn on`,
      onAction: () => runAction(enableBackup),
      onDismiss: dismissInvitation
    },
    conflict: { actionLabel: t`Combine` },
    damaged: { actionLabel: t`Repair` },
    unreadable_file: { actionLabel: t`Fix it` },
    unavailable: { detail: summary }
  }[notice];
  return <ActionCard {...stoppedProps} {...noticeProps} style={style} testID="backup-card" />;
}

/** Says on Month that backup has stopped, or invites the user once to turn it on. */
export default function BackupCard({ style }) {
  const { clock } = useServices();
  const notice = useStoredState((state) => getBackupNotice(state, clock.now()));
  return notice && <NoticeCard notice={notice} style={style} />;
}
