import { screen } from "@testing-library/react-native";
import { launchApp, pressControl, pressDay } from "../support/appDriver";
import { createDrawnSketch, createEntry, seedDiary } from "../support/diaryFixtures";
import { createTestServices } from "../support/testServices";

async function createSeededServices() {
  const services = createTestServices();
  await seedDiary(services.keyValueStore, {
    entries: [createEntry("2026-09-01"), createEntry("2026-10-01", "Still here", "drawn-1")],
    sketches: [createDrawnSketch("drawn-1")]
  });
  return services;
}

async function launchWithCorruptValue(keySuffix) {
  const services = await createSeededServices();
  const { values } = services.keyValueStore;
  values.set(
    [...values.keys()].find((key) => key.endsWith(keySuffix)),
    '{"schemaVer'
  );
  return launchApp({ services });
}

async function launchWithReadFailure() {
  const services = await createSeededServices();
  services.keyValueStore.counts.keysWritten = 0;
  services.keyValueStore.failSteps("read");
  return launchApp({ services });
}

test("a failed read at launch shows an error, not an empty diary, and writes nothing", async () => {
  const { keyValueStore } = await launchWithReadFailure();
  expect(screen.getByText("The diary wouldn't open")).toBeOnTheScreen();
  expect(screen.queryByText("Add your first day")).toBeNull();
  expect(keyValueStore.counts.keysWritten).toBe(0);
});

test("Try again opens the diary after a failed read", async () => {
  const { keyValueStore } = await launchWithReadFailure();
  keyValueStore.recover();
  await pressControl("Try again");
  expect(screen.getByTestId("sketch-2026-10-01")).toBeOnTheScreen();
});

test("a corrupt month is reported and the other months open", async () => {
  await launchWithCorruptValue("month:2026-10");
  expect(screen.getByText(/Part of this month couldn't be read/)).toBeOnTheScreen();
  await pressControl("Previous month");
  expect(screen.getByTestId("sketch-2026-09-01")).toBeOnTheScreen();
});

test("a day with a corrupt sketch still shows its line", async () => {
  await launchWithCorruptValue("sketch:drawn-1");
  await pressDay("2026-10-01");
  expect(screen.getByText("Still here")).toBeOnTheScreen();
  expect(screen.getByText(/This drawing couldn't be read/)).toBeOnTheScreen();
});

test.each([
  "/day/2026-02-30",
  "/editor?date=2026-10-23",
  "/editor?date=yesterday",
  "/editor?edit=2026-10-05",
  "/year/twenty",
  "/picture/2026-13",
  "/picture/2026-10-05",
  "/nowhere"
])("%s shows the not-found state, which leads back to Month", async (url) => {
  await launchApp({ url });
  expect(screen.getByText("No such page")).toBeOnTheScreen();
  await pressControl("Back to my diary");
  expect(screen.getByText("October 2026")).toBeOnTheScreen();
});

test("a render error shows a designed state without the technical message", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const getPreferences = () => {
    throw new Error("Injected render error");
  };
  await launchApp({ services: createTestServices({ locale: { getPreferences } }) });
  expect(screen.getByText("Something slipped")).toBeOnTheScreen();
  expect(screen.queryByText(/Injected/)).toBeNull();
});
