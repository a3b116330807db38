import { chooseFile } from "../../../test/browser/support/phonePage.mjs";
import {
  SAMPLE,
  createMainScene,
  createScene,
  enableBackup,
  fill,
  reopen,
  runSteps,
  waitForText
} from "../steps.mjs";

const PAGE = "/settings/data";
const TWO_PHONES = `${SAMPLE},other-phone`;

const DAMAGED_FILE = JSON.stringify({
  schemaVersion: 2,
  entries: [
    { date: "2023-05-01", text: "Picnic by the river", sketchId: "lib:sun" },
    { date: "2023-05-02", text: "A new drawing", sketchId: "absent" },
    { date: "2023-05-03", text: "" }
  ],
  settings: { reminderOn: false, reminderTime: "9:00" }
});

const pickFile = (text) => runSteps("Restore", (page) => chooseFile(page, "From a file", text));
const setTime = (time) => (page) => page.clock.setSystemTime(time);

const openCloudBackup = runSteps("Restore", "From iCloud Drive");
const keepBoth = runSteps(openCloudBackup, "Keep both", "Keep selected", waitForText(/days added/));
const failBackup = runSteps(enableBackup, reopen(PAGE, "cloud-failure"), "Back up now", "Not now");
const leaveConflict = runSteps(
  enableBackup,
  reopen(PAGE, "other-phone"),
  "Back up now",
  waitForText("Keep both"),
  "Cancel"
);

export default {
  "backup-page": createMainScene(PAGE, SAMPLE, enableBackup),
  "backup-page-android": createScene(PAGE, `${SAMPLE},backup-directory`, enableBackup),
  "backup-progress": createScene(PAGE, `${SAMPLE},cloud-slow`, "Back up now"),
  "backup-unavailable": createScene(PAGE, "cloud-unavailable", "Back up now"),
  "backup-failed": createScene(PAGE, SAMPLE, failBackup),
  "backup-conflict": createMainScene(PAGE, TWO_PHONES, "Back up now", waitForText("Keep both")),
  "backup-overwrite": createScene(PAGE, TWO_PHONES, "Back up now", "Replace the backup"),
  "backup-unreadable": createScene(
    PAGE,
    `${SAMPLE},cloud-truncated`,
    "Back up now",
    waitForText("The backup there can't be read")
  ),
  "backup-repair": createScene(
    PAGE,
    SAMPLE,
    enableBackup,
    reopen(PAGE, "damaged-month"),
    "Back up now",
    waitForText("Repair from the backup?")
  ),
  "export-damaged": createScene(PAGE, `${SAMPLE},damaged-month`, /^Export a copy/),

  "month-backup-invitation": createMainScene("/", `${SAMPLE},backup-invitation`),
  "month-backup-conflict": createMainScene(PAGE, SAMPLE, leaveConflict, "Back"),
  "month-backup-failing": createScene(
    PAGE,
    SAMPLE,
    failBackup,
    setTime("2026-10-26T20:14Z"),
    reopen("/", "cloud-failure")
  ),

  "restore-source": createScene(PAGE, "", "Restore"),
  "restore-none": createScene(PAGE, "", openCloudBackup),
  "restore-unavailable": createScene(PAGE, "cloud-unavailable", openCloudBackup),
  "restore-new-phone": createScene(PAGE, "other-phone", openCloudBackup),
  "restore-confirm": createMainScene(PAGE, TWO_PHONES, openCloudBackup, waitForText("Keep both")),
  "restore-differences": createMainScene(PAGE, TWO_PHONES, openCloudBackup, "Keep both"),
  "restore-done": createScene(PAGE, TWO_PHONES, keepBoth),
  "restore-undo": createScene(PAGE, TWO_PHONES, keepBoth, /^Undo the restore/),
  "restore-salvaged": createMainScene(
    PAGE,
    SAMPLE,
    pickFile(DAMAGED_FILE),
    waitForText("Keep both")
  ),
  "restore-newer": createScene(PAGE, "", pickFile('{"schemaVersion":99,"app":"Pencilday"}')),
  "restore-truncated": createScene(PAGE, "", pickFile('{"schemaVersion":1,"entr')),

  "delete-all": createMainScene("/settings/delete", SAMPLE),
  "delete-all-keyboard": createMainScene(
    "/settings/delete",
    `${SAMPLE},keyboard`,
    fill("Type DELETE to confirm", "DELETE")
  ),
  "delete-all-unsaved": createScene(
    PAGE,
    SAMPLE,
    leaveConflict,
    reopen("/settings/delete", ""),
    fill("Type DELETE to confirm", "DELETE"),
    "Delete everything",
    waitForText("Delete anyway")
  )
};
