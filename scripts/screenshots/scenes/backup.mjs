import {
  SAMPLE,
  createMainScene,
  createScene,
  enableBackup,
  fill,
  reopen,
  runSteps,
  toggle
} from "../steps.mjs";

const pickFile = (text) => async (page) => {
  const chooser = page.waitForEvent("filechooser");
  await runSteps("Restore", "From a file")(page);
  const file = { name: "backup.json", mimeType: "application/json", buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
};

export default {
  "settings-android": createScene("/settings", "backup-directory"),
  "backup-progress": createScene("/settings", `${SAMPLE},cloud-slow`, "Back up now"),
  "backup-unavailable": createScene("/settings", "cloud-unavailable", "Back up now"),
  "backup-failed": createScene(
    "/settings",
    SAMPLE,
    enableBackup,
    reopen("/settings", "cloud-failure"),
    "Back up now",
    "Not now"
  ),
  "backup-damaged": createScene("/settings", `${SAMPLE},damaged-month`, "Back up now"),
  "backup-conflict": createScene(
    "/settings",
    SAMPLE,
    enableBackup,
    "Delete all data",
    fill("Type DELETE to confirm", "DELETE"),
    "Delete everything",
    "Settings",
    toggle(/^Automatic backup/)
  ),
  "restore-source": createScene("/settings", "", "Restore"),
  "restore-none": createScene("/settings", "", "Restore", "From iCloud Drive"),
  "restore-confirm": createMainScene(
    "/settings",
    SAMPLE,
    enableBackup,
    "Restore",
    "From iCloud Drive"
  ),
  "restore-newer": createScene("/settings", "", pickFile('{"schemaVersion":99}')),
  "restore-truncated": createScene("/settings", "", pickFile('{"schemaVersion":1,"entr')),
  "delete-all": createMainScene("/settings/delete", SAMPLE)
};
