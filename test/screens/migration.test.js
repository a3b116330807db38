import { screen } from "@testing-library/react-native";
import { limitFreeBytes, rejectReads } from "../storage/support/storedValues";
import { createVersion1Values, readVersion1Fixture } from "../storage/support/version1Storage";
import { advanceTime, launchApp, pressControl, pressDay, settleApp } from "../support/appDriver";
import { createDrawnSketch, createEntry } from "../support/diaryFixtures";
import { createFakeKeyValueStore } from "../support/fakeKeyValueStore";
import { createTestServices } from "../support/testServices";

const createServices = (values) =>
  createTestServices({ keyValueStore: createFakeKeyValueStore({ values }) });

function createVersion1Services() {
  const oldEntries = Array.from({ length: 24 }, (_, index) => createEntry(`${2000 + index}-01-01`));
  const entries = [...oldEntries, createEntry("2026-10-01", "Still here", "drawn")];
  return createServices(createVersion1Values({ entries, sketches: [createDrawnSketch("drawn")] }));
}

test("the version 1 fixture opens on its draft", async () => {
  await launchApp({ services: createServices(readVersion1Fixture()), time: "2026-03-02T21:00" });
  await settleApp();
  expect(screen.getByDisplayValue("Μισή γραμμή")).toBeOnTheScreen();
});

describe("a long migration", () => {
  beforeEach(async () => {
    const services = createVersion1Services();
    const { multiSet } = services.keyValueStore;
    services.keyValueStore.multiSet = async (pairs) => {
      if (pairs[0][0].includes(":month:"))
        await new Promise((resolve) => setTimeout(resolve, 1000));
      return multiSet(pairs);
    };
    await launchApp({ services });
    await advanceTime(1000);
  });

  test("shows its progress", () => {
    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 96 });
  });

  test("ends on Month", async () => {
    await advanceTime(2000);
    await settleApp();
    expect(screen.getByTestId("sketch-2026-10-01")).toBeOnTheScreen();
  });
});

describe("a full disk during the migration", () => {
  async function launchWithFullDisk() {
    const services = createVersion1Services();
    limitFreeBytes(services.keyValueStore, 1000);
    return launchApp({ services });
  }

  test("says to free up space", async () => {
    await launchWithFullDisk();
    expect(screen.getByText(/Every day is safe.*Free up some space/)).toBeOnTheScreen();
  });

  test("opens the diary once there is space", async () => {
    const { keyValueStore } = await launchWithFullDisk();
    keyValueStore.capacityBytes = Infinity;
    await pressControl("Try again");
    expect(screen.getByTestId("sketch-2026-10-01")).toBeOnTheScreen();
  });
});

test("a sketch that can never be read does not keep the diary closed", async () => {
  const services = createVersion1Services();
  rejectReads(services.keyValueStore, /:1:sketch:/);
  await launchApp({ services });

  await pressControl("Try again");
  await pressControl("Recover my diary");
  await pressControl("Open the rest");
  await pressDay("2026-10-01");

  expect(screen.getByText("Still here")).toBeOnTheScreen();
});
