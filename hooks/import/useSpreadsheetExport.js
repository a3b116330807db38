import { useLingui } from "@lingui/react/macro";
import { useServices } from "../../contexts/ServicesContext";
import { useDiaryStore } from "../../contexts/StorageContext";
import { createScheduler } from "../../utils/common/scheduler";
import { getToday } from "../../utils/dates/localTime";
import {
  createSpreadsheetWriter,
  describeSpreadsheetFile
} from "../../utils/import/spreadsheetWriter";
import useExportFlow from "../backup/useExportFlow";

/** Returns a function that shares the whole diary as a CSV file. */
export default function useSpreadsheetExport() {
  const { i18n } = useLingui();
  const { clock, locale } = useServices();
  const diary = useDiaryStore();
  const { shareExport } = useExportFlow();

  async function writeSpreadsheet(taskOptions) {
    const scheduler = createScheduler(taskOptions);
    const { languageTag } = locale.getPreferences();
    const { header, writeDays } = createSpreadsheetWriter({ language: i18n.locale, languageTag });
    const { months } = diary.getState();
    const result = { chunks: [header], dayCount: 0, damagedIds: [] };
    for (const [index, month] of months.entries()) {
      await scheduler.yieldIfDue(index / months.length);
      const { days, damagedIds } = await diary.readFullMonth(month);
      result.chunks.push(writeDays(days));
      result.dayCount += days.length;
      result.damagedIds.push(...damagedIds);
    }
    return result;
  }

  return () => shareExport(writeSpreadsheet, describeSpreadsheetFile(getToday(clock)));
}
