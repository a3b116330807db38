import { screen } from "@testing-library/react-native";
import {
  advanceTime,
  drawStroke,
  launchApp,
  pressControl,
  pressDay,
  selectLibrarySketch,
  typeText
} from "../support/appDriver";
import {
  confirmDeleteAll,
  openBackupPage,
  openCloudBackup,
  pressAndWait,
  toggleBackup
} from "../support/backupDriver";
import { readStoredDiary } from "../support/diaryFixtures";

async function drawSketch() {
  await pressControl("Draw", /^(tab|button)$/);
  await drawStroke([
    [20, 20],
    [80, 120],
    [140, 20]
  ]);
}

const DAYS = [
  { date: "2026-10-19", chooseSketch: () => selectLibrarySketch("cloud") },
  { date: "2026-10-20", chooseSketch: drawSketch },
  { date: "2026-10-21", chooseSketch: drawSketch }
];

test.each([0, 3])(
  "acceptance 11: three entries, %i minutes apart, return with their sketches after Delete all",
  async (minuteCount) => {
    const { keyValueStore } = await launchApp({ url: "/settings/data" });
    await toggleBackup();
    await pressControl("Back");
    for (const { date, chooseSketch } of DAYS) {
      await pressDay(date);
      await typeText("Your line", `Line of ${date}`);
      await chooseSketch();
      await pressControl("Save");
      await advanceTime(minuteCount * 60 * 1000);
    }
    const { entries, sketches } = await readStoredDiary(keyValueStore);
    expect([entries.length, sketches.length]).toEqual([3, 2]);

    await pressControl("Settings");
    await pressControl("Delete all data");
    await confirmDeleteAll();
    expect(screen.getByText("Add your first day")).toBeOnTheScreen();
    await openBackupPage();
    await openCloudBackup();
    await pressAndWait("Restore my diary");

    expect(await readStoredDiary(keyValueStore)).toMatchObject({ entries, sketches });
  }
);
