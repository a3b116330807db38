import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useOverlay } from "../../contexts/OverlayContext";
import { useStorage } from "../../contexts/StorageContext";
import { mergeIntoDiary } from "../../storage/backup/bulkChanges";
import { compareWithDiary } from "../../storage/backup/diaryComparison";
import { selectIncomingDays } from "../../utils/backup/planMerge";
import useCancellableProgress from "./useCancellableProgress";
import useUndoFlow from "./useUndoFlow";

/** "Keep both", for a backup or an import. `overlays` is BACKUP_OVERLAYS. */
export default function useMergeFlow(overlays) {
  const { t } = useLingui();
  const { showOverlay, showToast } = useOverlay();
  const storage = useStorage();
  const runCancellable = useCancellableProgress();
  const { announceChange } = useUndoFlow();

  async function chooseSides(plan, source) {
    if (plan.differences.length === 0) return new Map();
    return showOverlay((onClose) => overlays.renderDifferences({ plan, source, onClose }));
  }

  function describeResult(addedCount, changedCount) {
    if (addedCount > 0)
      return t`${plural(addedCount, { one: "# day added", other: "# days added" })}`;
    if (changedCount === 0) return t`Your diary already has these days`;
    return t`${plural(changedCount, { one: "# day updated", other: "# days updated" })}`;
  }

  return {
    /** Resolves to the merge plan for `{ entries, sketches }`, or to null if cancelled. */
    compareContents: (contents) =>
      runCancellable(t`Comparing with your diary`, (options) =>
        compareWithDiary(storage.diary, contents, options)
      ),

    /**
     * Asks about the dates that differ and writes the result. `source` is "backup" or "import".
     * Resolves to false if cancelled.
     */
    async mergeDays(plan, { source, backupFile }) {
      const sides = await chooseSides(plan, source);
      if (!sides) return false;

      const changedCount = selectIncomingDays(plan, sides).length;
      const message = describeResult(plan.incomingOnlyDays.length, changedCount);
      // A cloud file is merged even without a change, which records that it may be overwritten.
      if (changedCount === 0 && !backupFile?.cloudFileId) {
        showToast(message);
        return true;
      }
      const isMerged = await runCancellable(t`Adding the days`, async (options) => {
        await mergeIntoDiary(storage, { plan, sides, backupFile }, options);
        return true;
      });
      if (isMerged) announceChange(message);
      return Boolean(isMerged);
    }
  };
}
