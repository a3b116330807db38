import { mapInBatches } from "../../utils/common/mapInBatches";
import { runSteps, runStepsInTasks } from "../../utils/common/steps";

const STEP_COUNT = 10;
const STEP_DURATION_MS = 10;

let completedStepCount;

function* createSteps() {
  while (completedStepCount < STEP_COUNT) yield (completedStepCount += 1);
}

const waitForNextTask = () => new Promise((resolve) => setTimeout(resolve, 0));

// Only the steps advance the clocks.
beforeEach(() => {
  completedStepCount = 0;
  for (const clock of [performance, Date]) {
    jest.spyOn(clock, "now").mockImplementation(() => completedStepCount * STEP_DURATION_MS);
  }
});

afterEach(() => jest.restoreAllMocks());

describe("runStepsInTasks", () => {
  test("runs no step in the current task", async () => {
    const result = runStepsInTasks(createSteps());
    expect(completedStepCount).toBe(0);
    await result;
    expect(completedStepCount).toBe(STEP_COUNT);
  });

  test("ends a task when its time slice is over", async () => {
    const result = runStepsInTasks(createSteps());
    await waitForNextTask();
    expect(completedStepCount).toBe(1);
    await result;
  });

  test("leaves the steps resumable after an abort", async () => {
    const steps = createSteps();
    const controller = new AbortController();
    const result = runStepsInTasks(steps, controller.signal);
    await waitForNextTask();
    controller.abort();
    await expect(result).rejects.toMatchObject({ name: "AbortError" });

    runSteps(steps);

    expect(completedStepCount).toBe(STEP_COUNT);
  });
});

test("mapInBatches ends a batch of slow values after 25 ms", async () => {
  const fractions = [];
  await mapInBatches(Array(STEP_COUNT).fill(null), () => (completedStepCount += 1), {
    onProgress: (fraction) => fractions.push(fraction)
  });
  expect(fractions).toEqual([0.3, 0.6, 0.9, 1]);
});
