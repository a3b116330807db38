import { createRecoveryCopy } from "../../storage/backup/recoveryCopy";
import { openDiaryStore } from "../../storage/diary/diaryStore";
import { ROOT_KEY, createKeys } from "../../storage/keyValue/keys";
import { createMemoryStore } from "../../storage/keyValue/memoryStore";
import { getMonth } from "../../utils/dates/dates";
import { getToday } from "../../utils/dates/localTime";
import { createSampleDiary } from "../sampleDiary";
import { createFakeRecoveryFiles } from "./recoveryFiles";

const SLOW_WRITE_DELAY_MS = 1000;
const keys = createKeys(1);

const encodeRoot = (schemaVersion) =>
  JSON.stringify({ schemaVersion, generation: 1, hasStaleKeys: false });

/** Replaces the diary with 50 years of empty version 1 months. */
function storeVersion1Diary({ values }) {
  const months = Array.from({ length: 50 }, (_, index) => `${1970 + index}-01`);
  values.clear();
  values.set(ROOT_KEY, encodeRoot(1));
  values.set(keys.index, JSON.stringify({ schemaVersion: 1, months }));
  for (const month of months)
    values.set(keys.getMonthKey(month), '{"schemaVersion":1,"entries":[]}');
}

const DAMAGE_BY_SCENARIO = {
  "wiped-storage": ({ values }) => values.clear(),
  "damaged-root": ({ values }) => values.set(ROOT_KEY, "{"),
  "newer-version": ({ values }) => values.set(ROOT_KEY, encodeRoot(99)),
  "no-recovery-copy": ({ recoveryFiles }) => recoveryFiles.files.clear(),

  "lost-month"({ values, today }) {
    values.delete(keys.index);
    values.delete(keys.getMonthKey(getMonth(today)));
  },

  "slow-migration"({ values, store }) {
    storeVersion1Diary({ values });
    const { multiSet } = store;
    store.multiSet = async (pairs) => {
      await new Promise((resolve) => setTimeout(resolve, SLOW_WRITE_DELAY_MS));
      return multiSet(pairs);
    };
  },

  "migration-disk-full"({ values, store }) {
    storeVersion1Diary({ values });
    store.setItem = () => Promise.reject(new Error("database or disk is full"));
  }
};

/**
 * Returns the services that the damage scenarios replace, if any is chosen. They hold the sample
 * diary and its recovery copy in memory, so the stored diary stays intact.
 */
export function createDamagedServices({ clock }, scenarios) {
  const damageNames = Object.keys(DAMAGE_BY_SCENARIO).filter((name) => scenarios.has(name));
  if (damageNames.length === 0) return {};

  const values = new Map();
  const store = createMemoryStore(values);
  const recoveryFiles = createFakeRecoveryFiles();

  async function prepareStorage() {
    const today = getToday(clock);
    const diary = await openDiaryStore(store);
    const settings = { lockOn: scenarios.has("locked") };
    await diary.replaceDiary({ ...createSampleDiary(today), settings });
    await createRecoveryCopy({ diary, recoveryFiles, clock }).refreshIfDue();
    damageNames.forEach((name) =>
      DAMAGE_BY_SCENARIO[name]({ values, store, recoveryFiles, today })
    );
  }

  const preparation = prepareStorage();
  const deferMethod = (method) => [
    method,
    (...methodArguments) => preparation.then(() => store[method](...methodArguments))
  ];
  return { keyValueStore: Object.fromEntries(Object.keys(store).map(deferMethod)), recoveryFiles };
}
