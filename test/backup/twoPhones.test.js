import * as fc from "fast-check";
import { ACTIONS, PHONE_LOSSES, createWorld, runStep } from "./support/twoPhoneModel";

const step = fc.record({
  name: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom("saveDay", "runAutomaticBackup") },
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(PHONE_LOSSES)) }
  ),
  phoneIndex: fc.nat(1),
  killIndex: fc.oneof(fc.nat(16), { weight: 3, arbitrary: fc.constant(null) }),
  date: fc.constantFrom("2026-01-01", "2026-01-02", "2026-02-01", "2026-02-02", "2026-03-01"),
  side: fc.constantFrom("local", "incoming"),
  keyPattern: fc.constantFrom(
    /month:2026-01/,
    /index|month:2026-02/,
    /index|summary|month:2026-01/,
    /device-state/
  )
});

test("no day leaves a phone or the cloud file unless the user let it go", async () => {
  const steps = fc.array(step, { maxLength: 60, size: "max" });
  const property = fc.asyncProperty(steps, async (stepList) => {
    const world = await createWorld();
    for (const nextStep of stepList) expect(await runStep(world, nextStep)).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
