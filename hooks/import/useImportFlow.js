import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { useOverlay } from "../../contexts/OverlayContext";
import { useVisibleMonth } from "../../contexts/VisibleMonthContext";
import { ignoreAbortError } from "../../utils/common/abort";
import { getYear } from "../../utils/dates/dates";
import { prepareImport } from "../../utils/import/prepareImport";
import { listPreviewMonths } from "../../utils/import/previewMonths";
import { isRefusal } from "../../utils/import/readSource";
import useMergeFlow from "../backup/useMergeFlow";
import { describeImportError, describeReadFailure } from "./errorMessages";
import useImportEnvironment from "./useImportEnvironment";

/** Returns `importFile(file)`, which leads from a picked ReadableFile to its days in the calendar. */
export default function useImportFlow(overlays) {
  const { i18n } = useLingui();
  const { showDialog, showOverlay } = useOverlay();
  const { showMonth } = useVisibleMonth();
  const createEnvironment = useImportEnvironment(overlays);
  const { compareContents, mergeDays } = useMergeFlow(overlays);

  async function explainFailure(error) {
    if (!isRefusal(error)) console.warn("Reading the import file failed", error);
    await showDialog(
      isRefusal(error) ? describeImportError(i18n, error) : describeReadFailure(i18n)
    );
  }

  function showImportedDays({ months, initialIndex }) {
    const { month } = months[initialIndex];
    showMonth(month);
    router.dismissTo("/");
    if (months.length > 1) router.navigate(`/year/${getYear(month)}`);
  }

  return async function importFile(file) {
    const prepared = await prepareImport(file, createEnvironment())
      .catch(ignoreAbortError)
      .catch(explainFailure);
    const plan = prepared && (await compareContents(prepared.contents));
    if (!plan) return;

    const preview = listPreviewMonths(plan);
    const hasNewDays = preview.months.length > 0;
    const confirmImport = () =>
      showOverlay((onClose) => overlays.renderPreview({ prepared, plan, preview, onClose }));
    if (hasNewDays && !(await confirmImport())) return;

    // Without new days, this only says so.
    const isMerged = await mergeDays(plan, { source: "import", backupFile: prepared.backupFile });
    if (isMerged && hasNewDays) showImportedDays(preview);
  };
}
