import { useLingui } from "@lingui/react/macro";
import { useStoredState } from "../../contexts/StorageContext";
import useBackupAction from "../../hooks/backup/useBackupAction";
import useRestoreFlow from "../../hooks/backup/useRestoreFlow";
import useUndoFlow from "../../hooks/backup/useUndoFlow";
import SettingsRow from "../Settings/SettingsRow";
import SettingsSection from "../Settings/SettingsSection";
import { BACKUP_OVERLAYS } from "./backupOverlays";

/** The ways to bring days in. `children` are further rows. */
export default function RestoreSection({ children }) {
  const { t } = useLingui();
  const undoSource = useStoredState((state) => state.deviceState.undoPoint?.source);
  const { startRestore } = useRestoreFlow(BACKUP_OVERLAYS);
  const { confirmUndo } = useUndoFlow();
  const runAction = useBackupAction();

  return (
    <SettingsSection title={t`Restore and import`}>
      <SettingsRow
        icon="download-cloud"
        label={t`Restore`}
        onPress={() => runAction(startRestore)}
      />
      {children}
      {undoSource && (
        <SettingsRow
          icon="rotate-ccw"
          label={undoSource === "import" ? t`Undo the import` : t`Undo the restore`}
          detail={t`Possible until you next change a day`}
          isCommand
          onPress={() => runAction(confirmUndo)}
        />
      )}
    </SettingsSection>
  );
}
