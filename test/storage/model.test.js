import * as fc from "fast-check";
import { getLibrarySketch } from "../../utils/sketch/library";
import { createDrawnSketch, createGeneratedSketch } from "../support/diaryFixtures";
import {
  EMPTY_MODEL,
  createDay,
  createDelete,
  createDeleteAll,
  createDraftWrite,
  createEdit,
  createRestore,
  createSave,
  createSettingsChange,
  listAllowedModels,
  listOrphanKeys,
  readModel
} from "./support/diaryModel";
import { FAULT_TYPES, createFaultyStore, waitForOutcome } from "./support/faultInjection";
import { createDraft, openStorage } from "./support/storageHarness";

const RUN_OPTIONS = { seed: 20261022, numRuns: 200 };

// Few dates and sketches, so that replacements and shared sketch ids are frequent.
const date = fc.constantFrom("2025-12-30", "2025-12-31", "2026-01-01", "2026-01-02", "2026-02-28");
const sketch = fc.constantFrom(
  getLibrarySketch("lib:cloud"),
  createDrawnSketch("drawn-1"),
  createDrawnSketch("drawn-2"),
  createGeneratedSketch("word-1"),
  createGeneratedSketch("word-2", "heron")
);
const days = fc.uniqueArray(
  fc.tuple(date, sketch).map((values) => createDay(...values)),
  { selector: (day) => day.date, maxLength: 5 }
);

const operation = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(date, sketch).map((values) => createSave(...values)) },
  {
    weight: 4,
    arbitrary: fc
      .tuple(date, date, fc.option(sketch, { freq: 2 }))
      .map((values) => createEdit(...values))
  },
  { weight: 3, arbitrary: date.map(createDelete) },
  { weight: 2, arbitrary: days.map(createRestore) },
  fc.constant(createDeleteAll()),
  fc.record({ lockOn: fc.boolean(), reminderOn: fc.boolean() }).map(createSettingsChange),
  fc.constantFrom(createDraft(), null).map(createDraftWrite)
);

const fault = fc.record({ type: fc.constantFrom(...FAULT_TYPES), stepIndex: fc.nat(24) });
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
    if (isRestarted) expect(listOrphanKeys(storage, model)).toEqual([]);
  }

  storage = await openStorage(storage);
  expect(await readModel(storage)).toEqual(model);
  expect(listOrphanKeys(storage, model)).toEqual([]);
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
