// Injects each type of fault at every storage step of every operation.
import { getLibrarySketch } from "../../utils/sketch/library";
import { createDrawnSketch, createGeneratedSketch } from "../support/diaryFixtures";
import {
  EMPTY_MODEL,
  createDay,
  createDelete,
  createDraftWrite,
  createEdit,
  createPut,
  createReplace,
  createSave,
  createSettingsChange,
  createUndo,
  expectExactRecords,
  listAllowedModels,
  readModel
} from "./support/diaryModel";
import { FAULT_TYPES, createFaultyStore, waitForOutcome } from "./support/faultInjection";
import { createDraft, openStorage } from "./support/storageHarness";

const sharedSketch = createDrawnSketch("shared");
const newSketch = createDrawnSketch("new");

const SETUP = [
  createReplace([
    createDay("2026-01-01", sharedSketch, { note: "First note" }),
    createDay("2026-01-02", sharedSketch, { note: "Second note" }),
    createDay("2026-01-03", getLibrarySketch("lib:cloud")),
    createDay("2026-02-01", createDrawnSketch("drawn", "Biscuit"), { note: "Third note" }),
    createDay("2026-03-01", createGeneratedSketch("word"))
  ]),
  createSettingsChange({ lockOn: true }),
  createDraftWrite(createDraft())
];

const incomingDays = [
  createDay("2020-05-05", newSketch, { note: "Incoming note" }),
  createDay("2026-02-01", newSketch)
];

const CASES = [
  ["the first save", createSave("2026-01-01", newSketch), []],
  ["a save in a new month", createSave("2026-04-01", newSketch), SETUP],
  ["a replace", createSave("2026-02-01", newSketch), SETUP],
  ["an edit of the sketch", createEdit("2026-03-01", "2026-03-01", newSketch), SETUP],
  ["a move to another month", createEdit("2026-02-01", "2026-04-01"), SETUP],
  ["a move onto an entry", createEdit("2026-01-01", "2026-03-01", newSketch), SETUP],
  ["a delete of a month's last entry", createDelete("2026-02-01"), SETUP],
  ["a delete of an entry with a shared sketch", createDelete("2026-01-01"), SETUP],
  ["a reuse of a sketch", createSave("2026-04-01", createGeneratedSketch("word")), SETUP],
  ["an undo of a delete", createUndo(createDelete("2026-02-01")), SETUP],
  ["an undo of a move onto an entry", createUndo(createEdit("2026-01-01", "2026-02-01")), SETUP],
  ["a settings change", createSettingsChange({ lockOn: false }), SETUP],
  ["a draft write", createDraftWrite(createDraft({ text: "A whole line" })), SETUP],
  ["a restore onto a new installation", createReplace([createDay("2020-01-01", newSketch)]), []],
  ["a restore", createReplace(incomingDays), SETUP],
  ["a merge", createPut(incomingDays), SETUP],
  ["delete all", createReplace([]), SETUP]
];

async function runSetup(operations) {
  const storage = await openStorage();
  let model = EMPTY_MODEL;
  for (const operation of operations) {
    await operation.run(storage, model);
    model = operation.apply(model);
  }
  return { values: storage.keyValueStore.values, model };
}

/** Yields `{ storage, allowedModels }` after a fault of `type` at each step of `operation`. */
async function* runWithEachFault(operation, setup, type) {
  const { values, model } = await runSetup(setup);
  for (let stepIndex = 0; ; stepIndex += 1) {
    const keyValueStore = createFaultyStore(values);
    const storage = await openStorage({ keyValueStore });
    keyValueStore.injectFault({ type, stepIndex });
    const isResolved = await waitForOutcome(operation.run(storage, model));
    keyValueStore.recover();
    if (!keyValueStore.hasFaultOccurred) return;
    yield { storage, allowedModels: listAllowedModels(operation, model, isResolved) };
  }
}

async function expectModelAfterRestart(storage, allowedModels) {
  const restartedStorage = await openStorage(storage);
  const model = await readModel(restartedStorage);
  expect(allowedModels).toContainEqual(model);
  expectExactRecords(restartedStorage, model);
}

beforeEach(() => expect.hasAssertions());

describe.each(CASES)("%s", (_name, operation, setup) => {
  test.each(FAULT_TYPES)("is whole or absent after a %s at any step", async (type) => {
    for await (const { storage, allowedModels } of runWithEachFault(operation, setup, type)) {
      await expectModelAfterRestart(storage, allowedModels);
    }
  });

  // Here "kill" stands for an outage: every step fails, and then the same store works again.
  test.each(FAULT_TYPES)("leaves the open store usable after a %s at any step", async (type) => {
    const nextSave = createSave("2026-01-02", createGeneratedSketch("next"));
    for await (const { storage, allowedModels } of runWithEachFault(operation, setup, type)) {
      const model = await readModel(storage);
      expect(allowedModels).toContainEqual(model);

      await nextSave.run(storage);

      await expectModelAfterRestart(storage, [nextSave.apply(model)]);
    }
  });
});

test.each([
  ["a move", createEdit("2026-01-01", "2026-03-01", newSketch)],
  ["a restore", createReplace([createDay("2020-01-01", newSketch)])]
])(
  "recovery from a kill during %s survives a second kill at any step",
  async (_name, operation) => {
    for await (const { storage, allowedModels } of runWithEachFault(operation, SETUP, "kill")) {
      for (let stepIndex = 0; ; stepIndex += 1) {
        const keyValueStore = createFaultyStore(storage.keyValueStore.values);
        keyValueStore.injectFault({ type: "kill", stepIndex });
        await waitForOutcome(openStorage({ keyValueStore }));
        keyValueStore.recover();
        if (!keyValueStore.hasFaultOccurred) break;
        await expectModelAfterRestart({ keyValueStore }, allowedModels);
      }
    }
  }
);

test("a restore takes over no key of an interrupted restore", async () => {
  const interruptedRestore = createReplace([createDay("2020-01-01", newSketch)]);
  const nextRestore = createReplace([createDay("2021-01-01", sharedSketch)]);
  for await (const { storage } of runWithEachFault(interruptedRestore, [], "kill")) {
    await nextRestore.run(storage);
    await expectModelAfterRestart(storage, [nextRestore.apply(EMPTY_MODEL)]);
  }
});

test("a launch whose read fails, at any step, rejects and writes nothing", async () => {
  const { values } = await runSetup(SETUP);
  for (let stepIndex = 0; ; stepIndex += 1) {
    const keyValueStore = createFaultyStore(values);
    keyValueStore.injectFault({ type: "failure", stepIndex });
    const isResolved = await waitForOutcome(openStorage({ keyValueStore }));
    if (!keyValueStore.hasFaultOccurred) break;
    expect(isResolved).toBe(false);
    expect(keyValueStore.values).toEqual(values);
  }
});

test("a save whose read fails rejects and writes nothing", async () => {
  const { values } = await runSetup(SETUP);
  const keyValueStore = createFaultyStore(values);
  const storage = await openStorage({ keyValueStore });
  keyValueStore.failSteps("read");

  await expect(createSave("2026-01-09", newSketch).run(storage)).rejects.toThrow("read failure");

  expect(keyValueStore.values).toEqual(values);
});
