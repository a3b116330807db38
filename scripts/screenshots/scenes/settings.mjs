import { SAMPLE, createMainScene, createScene, enableBackup, toggle } from "../steps.mjs";

export default {
  settings: createMainScene(
    "/settings",
    SAMPLE,
    toggle("Evening reminder"),
    /^Backup and export/,
    enableBackup,
    "Back",
    (page) => page.getByText("Backed up", { exact: true }).waitFor({ state: "hidden" })
  ),
  "reminder-time": createScene("/settings", "", /^Time/),
  "reminder-denied": createScene("/settings", "notifications-denied", toggle("Evening reminder")),
  "lock-enable-cancelled": createScene("/settings", "face-cancelled", toggle(/^Face lock/)),
  "lock-enable-no-biometrics": createScene("/settings", "no-biometrics", toggle(/^Face lock/)),
  "lock-enable-no-passcode": createScene("/settings", "no-passcode", toggle(/^Face lock/)),
  lock: createMainScene("/", "locked,face-cancelled"),
  "lock-no-biometrics": createScene("/", "locked,no-biometrics,face-cancelled"),
  "lock-no-passcode": createScene("/", "locked,no-passcode"),
  language: createMainScene("/settings/language", ""),
  about: createScene("/settings/about", ""),
  "about-privacy-policy": createScene("/settings/about", "privacy-policy", (page) =>
    page.getByText("Word sketches").scrollIntoViewIfNeeded()
  ),
  "not-found": createScene("/day/2026-02-30", ""),
  "render-error": createScene("/", "render-error")
};
