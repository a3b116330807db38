import { useLingui } from "@lingui/react/macro";
import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import { useDiaryStore } from "../../contexts/StorageContext";
import { getToday } from "../../utils/dates/localTime";
import { getFallbackLine } from "./fallbackLine";

/** Returns a function that creates the `environment` of prepareImport. */
export default function useImportEnvironment(overlays) {
  const { t, i18n } = useLingui();
  const { clock, createId } = useServices();
  const { runWithProgress, showOverlay } = useOverlay();
  const diary = useDiaryStore();

  async function readMonthEntries(month) {
    if (!diary.getState().months.includes(month)) return [];
    const { days } = await diary.readFullMonth(month);
    return days.map(({ entry }) => entry);
  }

  function runStep(step, runTask) {
    const title = step === "reading" ? t`Reading your diary` : t`Drawing your days`;
    return runWithProgress(title, (onProgress, signal) => runTask({ onProgress, signal }), {
      isCancellable: true
    });
  }

  return () => ({
    today: getToday(clock),
    importedAt: clock.now().toISOString(),
    timeZone: clock.getTimeZone(),
    language: i18n.locale,
    createId,
    getFallbackLine: (mood) => getFallbackLine(i18n, mood),
    readMonthEntries,
    runStep,
    askDateOrder: (question) =>
      showOverlay((onClose) => overlays.renderDateQuestion({ question, onClose })),
    askMoods: (labels) => showOverlay((onClose) => overlays.renderMoodMapping({ labels, onClose }))
  });
}
