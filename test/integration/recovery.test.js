import { screen } from "@testing-library/react-native";
import { advanceTime } from "../support/appDriver";
import { pressAndWait } from "../support/backupDriver";
import { createEntries } from "../support/backupFixtures";
import { readStoredDiary } from "../support/diaryFixtures";
import { launchOnPhone, phone } from "./support/phone";

test("a diary whose database the system deleted returns from the recovery copy", async () => {
  await launchOnPhone({ diary: { entries: createEntries("2026-10-01", 3) } });
  await advanceTime(60 * 1000);
  screen.unmount();
  phone.storage.values.clear();

  await launchOnPhone();
  await pressAndWait("Recover my diary");

  expect((await readStoredDiary(phone.storage)).entries).toHaveLength(3);
});
