import { screen } from "@testing-library/react-native";
import { pressControl, selectLibrarySketch, typeText } from "../support/appDriver";
import { TODAY } from "./support/generateDiary";
import { launchDiary, recordTraffic } from "./support/launchDiary";

const MAX_GROWTH = 1.2;

const countBytes = ({ bytesRead, bytesWritten }) => bytesRead + bytesWritten;

async function recordSave(keyValueStore) {
  await pressControl("Add today");
  await typeText("Your line", "Rainy walk");
  await selectLibrarySketch("cloud");
  const traffic = await recordTraffic(keyValueStore, () => pressControl("Save"));
  expect(screen.getByTestId(`sketch-${TODAY}`)).toBeOnTheScreen();
  return traffic;
}

async function recordOperations(diaryName) {
  const { keyValueStore, launchTraffic } = await launchDiary(diaryName);
  const save = await recordSave(keyValueStore);
  const monthChange = await recordTraffic(keyValueStore, () => pressControl("Previous month"));
  const diaryBytes = [...keyValueStore.values.values()].join("").length;
  screen.unmount();
  return { launch: launchTraffic, save, monthChange, diaryBytes };
}

let oneYear;
let tenYears;

beforeAll(async () => {
  oneYear = await recordOperations("1 year");
  tenYears = await recordOperations("10 years");
});

describe.each(["launch", "monthChange", "save"])("%s at 10 years", (operation) => {
  test("transfers at most 1.2 times the bytes of 1 year", () => {
    expect(countBytes(oneYear[operation])).toBeGreaterThan(0);
    expect(countBytes(tenYears[operation])).toBeLessThanOrEqual(
      MAX_GROWTH * countBytes(oneYear[operation])
    );
  });

  test("reads and writes as many keys as at 1 year", () => {
    const { keysRead, keysWritten } = oneYear[operation];

    expect(tenYears[operation]).toMatchObject({ keysRead, keysWritten });
  });

  test("transfers less than a tenth of the diary", () => {
    expect(countBytes(tenYears[operation])).toBeLessThan(tenYears.diaryBytes / 10);
  });
});
