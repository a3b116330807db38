import ConflictDialog from "./ConflictDialog";
import DifferencesScreen from "./DifferencesScreen";
import OverwriteDialog from "./OverwriteDialog";
import RestoreDialog from "./RestoreDialog";

/** The overlays of the flows in hooks/backup, which cannot import components. */
export const BACKUP_OVERLAYS = {
  renderConflictDialog: (props) => <ConflictDialog {...props} />,
  renderDifferences: (props) => <DifferencesScreen {...props} />,
  renderOverwriteDialog: (props) => <OverwriteDialog {...props} />,
  renderRestoreDialog: (props) => <RestoreDialog {...props} />
};
