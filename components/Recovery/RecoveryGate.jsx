import { useEffect, useEffectEvent, useState } from "react";
import { useStorage } from "../../contexts/StorageContext";
import useBackupAction from "../../hooks/backup/useBackupAction";
import useRestoreFlow from "../../hooks/backup/useRestoreFlow";
import useRecoveryOfferQuery from "../../hooks/recovery/useRecoveryOfferQuery";
import { BACKUP_OVERLAYS } from "../Backup/backupOverlays";
import LoadingView from "../common/LoadingView";
import Screen from "../common/Screen";
import RecoveryScreen from "./RecoveryScreen";

function RecoveryPrompt({ onClose }) {
  const { data: offer, isPending } = useRecoveryOfferQuery();
  const hasNoOffer = !isPending && !offer;

  useEffect(() => {
    if (hasNoOffer) onClose();
  }, [hasNoOffer, onClose]);

  if (offer) return <RecoveryScreen offer={offer} onDismiss={onClose} />;
  return (
    <Screen>
      <LoadingView />
    </Screen>
  );
}

function RestorePrompt() {
  const { launchPrompts } = useStorage();
  const { startRestore } = useRestoreFlow(BACKUP_OVERLAYS);
  const runAction = useBackupAction();
  const startOnce = useEffectEvent(() => {
    if (!launchPrompts.has("restore")) return;
    launchPrompts.delete("restore");
    runAction(startRestore);
  });
  useEffect(() => {
    startOnce();
  }, []);
  return null;
}

/** Shows `children` after the offer of the recovery copy, and starts a restore that was asked for. */
export default function RecoveryGate({ children }) {
  const { launchPrompts } = useStorage();
  const [isOffering, setIsOffering] = useState(launchPrompts.has("recovery"));

  function closeOffer() {
    launchPrompts.delete("recovery");
    setIsOffering(false);
  }

  if (isOffering) return <RecoveryPrompt onClose={closeOffer} />;
  return (
    <>
      {children}
      {launchPrompts.has("restore") && <RestorePrompt />}
    </>
  );
}
