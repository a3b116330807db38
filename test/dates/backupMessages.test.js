import {
  describeBackupFileError,
  describeBackupStatus,
  describeEntries
} from "../../hooks/backup/backupMessages";
import { createDateFormat } from "../../utils/dates/dateFormat";

const dateFormat = createDateFormat({ languageTag: "en-US", uses24HourClock: true });

describe("describeBackupStatus", () => {
  function describeStatus({ localTime, backupOn = true, backupProblem = null }) {
    const lastBackupAt = localTime ? new Date(localTime).toISOString() : null;
    const state = { settings: { backupOn, lastBackupAt }, deviceState: { backupProblem } };
    return describeBackupStatus(state, "2026-10-22", dateFormat);
  }

  test.each([
    [null, "No backup yet"],
    ["2026-10-22T00:05", "Last backup today, 00:05"],
    ["2026-10-21T23:55", "Last backup Oct 21, 2026, 23:55"]
  ])("a last backup at the local time %p reads %p", (localTime, text) => {
    expect(describeStatus({ localTime })).toEqual({ text, isWarning: false });
  });

  test.each([
    ["unavailable", "Your cloud storage couldn't be reached."],
    ["conflict", "A different backup is already there."],
    ["damaged", "Part of the diary couldn't be read."],
    ["too_large", "The backup would be over 100 MB."]
  ])("the problem %s is a warning with its reason", (backupProblem, reason) => {
    expect(describeStatus({ localTime: "2026-10-22T08:00", backupProblem })).toEqual({
      text: `Not backed up since today, 08:00. ${reason}`,
      isWarning: true
    });
  });

  test("a problem is not shown while backup is off", () => {
    expect(describeStatus({ backupOn: false, backupProblem: "conflict" }).isWarning).toBe(false);
  });
});

test.each([
  [[], "no days"],
  [["2026-01-01"], "1 day, Jan 1, 2026"],
  [["2026-01-01", "2024-12-31", "2025-06-01"], "3 days, Dec 31, 2024 to Jan 1, 2026"]
])("describeEntries of %j is %p", (dates, expectedText) => {
  const entries = dates.map((date) => ({ date }));
  expect(describeEntries(entries, dateFormat)).toBe(expectedText);
});

describe("describeBackupFileError", () => {
  test("names the affected day", () => {
    const error = { code: "invalid_entry", date: "2026-01-01" };
    expect(describeBackupFileError(error, dateFormat).message).toBe(
      "The entry for Jan 1, 2026 is damaged. Nothing on this phone was changed."
    );
  });

  test("works without a date", () => {
    const { message } = describeBackupFileError({ code: "invalid_sketch" }, dateFormat);
    expect(message).toMatch(/^The drawing for one of the days is damaged/);
  });

  test("asks for an update if the file is newer", () => {
    const { title } = describeBackupFileError({ code: "newer_version" }, dateFormat);
    expect(title).toBe("Update the app to restore");
  });
});
