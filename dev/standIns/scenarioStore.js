import { DEFAULT_DEVICE_STATE } from "../../storage/diary/deviceState";
import { openDiaryStore } from "../../storage/diary/diaryStore";
import { getMonth } from "../../utils/dates/dates";
import { getToday } from "../../utils/dates/localTime";
import { DEFAULT_SETTINGS } from "../../utils/diary/schemas";
import { createSampleDiary } from "../sampleDiary";

const READ_METHODS = ["getItem", "multiGet", "getAllKeys"];
const WRITE_METHODS = ["setItem", "multiSet", "removeItem", "multiRemove"];

async function prepareDiary({ keyValueStore, clock }, scenarios) {
  const today = getToday(clock);

  if (scenarios.has("sample-diary") || scenarios.has("locked")) {
    const diary = await openDiaryStore(keyValueStore);
    if (scenarios.has("sample-diary") && diary.getState().months.length === 0) {
      const isBackupInvitationDismissed = !scenarios.has("backup-invitation");
      const deviceState = { ...DEFAULT_DEVICE_STATE, isBackupInvitationDismissed };
      const contents = { settings: DEFAULT_SETTINGS, deviceState };
      await diary.replaceDiary({ ...createSampleDiary(today), ...contents });
    }
    if (scenarios.has("locked")) await diary.updateSettings({ lockOn: true });
  }
}

/** Wraps the real key-value store to apply the storage scenarios before the app's first read. */
export function createScenarioStore(services, scenarios) {
  const { keyValueStore, clock } = services;
  const preparation = prepareDiary(services, scenarios);

  const wrapMethod = (method, failureScenario) => [
    method,
    async (...values) => {
      await preparation;
      if (scenarios.has(failureScenario)) throw new Error(`Scenario ${failureScenario}`);
      return keyValueStore[method](...values);
    }
  ];
  const store = Object.fromEntries([
    ...READ_METHODS.map((method) => wrapMethod(method, "read-failure")),
    ...WRITE_METHODS.map((method) => wrapMethod(method, "write-failure"))
  ]);

  // These two change only what is read, so the stored diary stays intact.
  async function multiGet(keys) {
    const currentMonth = getMonth(getToday(clock));
    const isWholeDiaryRead = keys.filter((key) => key.includes(":month:")).length > 2;
    if (scenarios.has("slow-read") && isWholeDiaryRead) await new Promise(() => {});
    const isDamaged = (key) =>
      scenarios.has("damaged-month") && key.endsWith(`:month:${currentMonth}`);
    return (await store.multiGet(keys)).map(([key, value]) => [key, isDamaged(key) ? "{" : value]);
  }

  return { ...store, multiGet };
}
