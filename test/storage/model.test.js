import * as fc from "fast-check";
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

const RUN_OPTIONS = { seed: 20261022, numRuns: 120 };

// Few dates and sketches, so that replacements and shared sketch ids are frequent.
const date = fc.constantFrom("2025-12-30", "2025-12-31", "2026-01-01", "2026-01-02", "2026-02-28");
const sketch = fc.constantFrom(
  getLibrarySketch("lib:cloud"),
  createDrawnSketch("drawn-1"),
  createDrawnSketch("drawn-2", "Biscuit"),
  createGeneratedSketch("word-1"),
  createGeneratedSketch("word-2", "heron")
);
const content = fc.record({ note: fc.constantFrom(null, "A note", "Another note") });
const days = fc.uniqueArray(
  fc.tuple(date, sketch, content).map((values) => createDay(...values)),
  { selector: (day) => day.date, maxLength: 5 }
);

const dayOperation = fc.oneof(
  fc.tuple(date, sketch).map((values) => createSave(...values)),
  fc.tuple(date, date, fc.option(sketch, { freq: 2 })).map((values) => createEdit(...values)),
  date.map(createDelete)
);

const operation = fc.oneof(
  { weight: 10, arbitrary: dayOperation },
  { weight: 3, arbitrary: dayOperation.map(createUndo) },
  { weight: 2, arbitrary: days.map(createPut) },
  { weight: 2, arbitrary: days.map(createReplace) },
  fc.record({ lockOn: fc.boolean(), reminderOn: fc.boolean() }).map(createSettingsChange),
  fc.constantFrom(createDraft(), null).map(createDraftWrite)
);

const fault = fc.record({ type: fc.constantFrom(...FAULT_TYPES), stepIndex: fc.nat(40) });
const listOf = (arbitrary) => fc.array(arbitrary, { maxLength: 25, size: "max" });

/** Runs `steps` on the store and on the model, and compares them after each step. */
async function runSteps(steps) {
  const keyValueStore = createFaultyStore();
  let storage = await openStorage({ keyValueStore });
  let model = EMPTY_MODEL;

  for (const step of steps) {
    if (step.fault) keyValueStore.injectFault(step.fault);
    const isResolved = await waitForOutcome(step.operation.run(storage, model));
    keyValueStore.recover();

    const allowedModels = listAllowedModels(step.operation, model, isResolved);

    const isRestarted = step.isRestarted || step.fault?.type === "kill";
    if (isRestarted) storage = await openStorage(storage);
    model = await readModel(storage);
    expect(allowedModels).toContainEqual(model);
    if (isRestarted) expectExactRecords(storage, model);
  }

  storage = await openStorage(storage);
  expect(await readModel(storage)).toEqual(model);
  expectExactRecords(storage, model);
}

test("any sequence of operations and restarts matches the model", async () => {
  const steps = listOf(fc.record({ operation, isRestarted: fc.boolean() }));
  await fc.assert(fc.asyncProperty(steps, runSteps), RUN_OPTIONS);
});

test("under random faults, exactly the operations that resolved take effect", async () => {
  const steps = listOf(
    fc.record({ operation, isRestarted: fc.boolean(), fault: fc.option(fault) })
  );
  await fc.assert(fc.asyncProperty(steps, runSteps), RUN_OPTIONS);
});
