import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useStoredState } from "../../contexts/StorageContext";
import useBackupAction from "../../hooks/backup/useBackupAction";
import useRestoreFlow from "../../hooks/backup/useRestoreFlow";
import useRecoveryActions from "../../hooks/recovery/useRecoveryActions";
import useRecoveryOfferQuery from "../../hooks/recovery/useRecoveryOfferQuery";
import { BACKUP_OVERLAYS } from "../Backup/backupOverlays";
import ActionCard from "../common/ActionCard";

function OfferCard({ dayCount, style }) {
  const { t } = useLingui();
  const { recoverDays, discardDays } = useRecoveryActions();
  return (
    <ActionCard
      testID="recovery-card"
      title={t`${plural(dayCount, { one: "# day can be recovered", other: "# days can be recovered" })}`}
      detail={t`Pencilday kept a copy.`}
      actionLabel={t`Recover`}
      onAction={recoverDays}
      onDismiss={() => discardDays(dayCount)}
      style={style}
    />
  );
}

function LossCard({ style }) {
  const { t } = useLingui();
  const { discardDays } = useRecoveryActions();
  const { startRestore } = useRestoreFlow(BACKUP_OVERLAYS);
  const runAction = useBackupAction();
  return (
    <ActionCard
      testID="recovery-card"
      title={t`Some days are missing`}
      detail={t`A backup may have them.`}
      actionLabel={t`Restore`}
      onAction={() => runAction(startRestore)}
      onDismiss={() => discardDays(0)}
      style={style}
    />
  );
}

/** Says on Month that days were lost, with the way to get them back. Otherwise shows `fallback`. */
export default function RecoveryCard({ fallback, style }) {
  const { data: offer, isPending } = useRecoveryOfferQuery();
  // With backup on, the backup's own card reports the loss and repairs it from the cloud file.
  const isLossUnreported = useStoredState((state) => state.hasLostDays && !state.settings.backupOn);

  if (offer) return <OfferCard dayCount={offer.dayCount} style={style} />;
  if (isLossUnreported) return isPending ? null : <LossCard style={style} />;
  return fallback;
}
