// Two phones and one cloud file. Each saved line is unique, so a line identifies a version of a day.
import { undoBulkChange } from "../../../storage/backup/bulkChanges";
import { deleteAllData, finishPendingBackup } from "../../../storage/backup/deleteAll";
import { queryAllEntries } from "../../../storage/diary/queries";
import { countUniqueDays } from "../../../utils/backup/planMerge";
import {
  HOUR_MS,
  createTestClock,
  openStorage,
  saveDay
} from "../../storage/support/storageHarness";
import { createFakeBackupStore } from "../../support/fakeBackupStore";
import { createFakeKeyValueStore } from "../../support/fakeKeyValueStore";
import { compareFile, mergeFile, restoreFile } from "./backupScenarios";

const listLines = (entries) => entries.map(({ text }) => text);
const subtractLines = (lines, otherLines) => lines.filter((line) => !otherLines.includes(line));

const readPhoneLines = async ({ storage }) => listLines(await queryAllEntries(storage.diary));
const readCloudLines = ({ backupStore }) => listLines(JSON.parse(backupStore.text)?.entries ?? []);

/** Records that the user of `phone` deleted or replaced `lines`, or confirmed losing them. */
const releaseLines = (phone, lines) => phone.releasedLines.push(...lines);

async function startPhone(phone, services) {
  phone.storage = await openStorage(services);
  await phone.storage.diary.updateSettings({ backupOn: true });
}

const restartWithValues = (phone, values) =>
  startPhone(phone, { ...phone.storage, keyValueStore: createFakeKeyValueStore({ values }) });

export async function createWorld() {
  const services = { backupStore: createFakeBackupStore(), clock: createTestClock() };
  const phones = [{ releasedLines: [] }, { releasedLines: [] }];
  for (const phone of phones) await startPhone(phone, services);
  return { ...services, phones, lineCount: 0, systemBackup: null };
}

/** What the user does, and the automatic backup. Each takes `(world, phone, parameters)`. */
export const ACTIONS = {
  async saveDay(world, phone, { date }) {
    const { diary } = phone.storage;
    releaseLines(phone, listLines(await diary.readEntries([date])));
    world.lineCount += 1;
    const savedAt = world.clock.now().toISOString();
    await saveDay(diary, date, { text: `Line ${world.lineCount}`, savedAt });
  },

  async deleteDay(_world, phone, { date }) {
    const entries = await phone.storage.diary.readEntries([date]);
    releaseLines(phone, listLines(entries));
    if (entries.length > 0) await phone.storage.diary.deleteEntry(date);
  },

  runAutomaticBackup: (_world, phone) => phone.storage.backupManager.backUpIfDue(),

  async overwriteCloudFile(world, phone) {
    const { backupManager } = phone.storage;
    const { plan, cloudBackup } = await backupManager.backUpNow();
    if (!plan) return;
    const lostLines = subtractLines(readCloudLines(world), await readPhoneLines(phone));
    expect(countUniqueDays(plan).incoming).toBe(lostLines.length);
    releaseLines(phone, lostLines);
    await backupManager.backUpNow({ replacedFileId: cloudBackup.cloudFileId });
  },

  async restoreCloudFile(world, phone) {
    if (!world.backupStore.text) return;
    const lostLines = subtractLines(await readPhoneLines(phone), readCloudLines(world));
    expect(countUniqueDays((await compareFile(phone.storage)).plan).local).toBe(lostLines.length);
    releaseLines(phone, lostLines);
    await restoreFile(phone.storage);
  },

  async mergeCloudFile(world, phone, { side }) {
    if (!world.backupStore.text) return;
    const { differences } = (await compareFile(phone.storage)).plan;
    const otherSide = side === "local" ? "incoming" : "local";
    releaseLines(phone, listLines(differences.map((difference) => difference[otherSide].entry)));
    await mergeFile(phone.storage, undefined, { getSide: () => side });
  },

  takeSystemBackup(world, { storage, releasedLines }) {
    world.systemBackup = {
      values: new Map(storage.keyValueStore.values),
      releasedLines: [...releasedLines]
    };
  }
};

/** These remove days from a phone, but never permit them to leave the cloud file. */
export const PHONE_LOSSES = {
  undoBulkChange: (_world, phone) => undoBulkChange(phone.storage),

  async deleteAll(world, phone) {
    const isPending = phone.storage.backupManager.getDelay() !== null;
    const { lostDayCount } = await finishPendingBackup(phone.storage);
    const lostLines = subtractLines(await readPhoneLines(phone), readCloudLines(world));
    if (isPending) expect(lostDayCount).toBe(lostLines.length);
    await deleteAllData(phone.storage);
    phone.releasedLines = [];
    await startPhone(phone, phone.storage);
  },

  wipeStorage(_world, phone) {
    phone.releasedLines = [];
    return restartWithValues(phone, new Map());
  },

  async restoreSystemBackup({ systemBackup }, phone) {
    if (!systemBackup) return;
    phone.releasedLines = [...systemBackup.releasedLines];
    await restartWithValues(phone, new Map(systemBackup.values));
  },

  loseKeys(_world, phone, { keyPattern }) {
    const pairs = [...phone.storage.keyValueStore.values].filter(([key]) => !keyPattern.test(key));
    return restartWithValues(phone, new Map(pairs));
  }
};

/** Runs `action` in a process that dies before its storage or cloud write at `killIndex`. */
async function runUntilKilled(world, phone, killIndex, action) {
  const { keyValueStore } = phone.storage;
  const { put } = world.backupStore;
  const killError = new Error("The process was killed");
  let writeCount = 0;
  function countWrite() {
    writeCount += 1;
    if (writeCount > killIndex) throw killError;
  }
  keyValueStore.interceptStep = ({ type }) => type !== "read" && countWrite();
  world.backupStore.put = async (text) => {
    countWrite();
    await put(text);
  };
  try {
    await action();
  } catch (error) {
    if (error !== killError) throw error;
  }
  keyValueStore.recover();
  world.backupStore.put = put;
  await startPhone(phone, phone.storage);
}

/** Runs one step, and resolves to the lines that left a phone or the cloud file unreleased. */
export async function runStep(world, { name, phoneIndex, killIndex, ...parameters }) {
  const phone = world.phones[phoneIndex];
  const phoneLines = await readPhoneLines(phone);
  const cloudLines = readCloudLines(world);
  // A line that is on the phone again has to be released again.
  const releasedLines = subtractLines(phone.releasedLines, phoneLines);
  phone.releasedLines = releasedLines;
  world.clock.advance(7 * HOUR_MS);

  const runAction = () => ({ ...ACTIONS, ...PHONE_LOSSES })[name](world, phone, parameters);
  const isAction = name in ACTIONS;
  await (isAction && killIndex !== null
    ? runUntilKilled(world, phone, killIndex, runAction)
    : runAction());

  const removedLines = [
    ...subtractLines(cloudLines, readCloudLines(world)),
    ...(isAction ? subtractLines(phoneLines, await readPhoneLines(phone)) : [])
  ];
  return subtractLines(removedLines, releasedLines);
}
