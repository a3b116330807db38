import { createMainScene, createScene, waitForText } from "../steps.mjs";

// A scene starts when a button appears, so a screen without one is reached by a reload.
const addScenario = (scenario) => (page) => page.goto(`${page.url()},${scenario}`);
const waitForOffer = waitForText("Your days were kept safe");

export default {
  "storage-error": createScene("/", "read-failure"),
  "storage-error-again": createMainScene("/", "read-failure", "Try again"),
  "storage-repair": createMainScene("/", "damaged-root", waitForText("Your diary needs mending")),
  "storage-repair-failed": createScene("/", "read-failure", "Try again", "Recover my diary"),
  "storage-newer-version": createScene(
    "/",
    "",
    addScenario("newer-version"),
    waitForText("Update Pencilday")
  ),
  migration: createMainScene(
    "/",
    "",
    addScenario("slow-migration"),
    waitForText("Sharpening the pencils")
  ),
  "migration-disk-full": createMainScene("/", "migration-disk-full", waitForText("out of space")),
  "recovery-offer": createMainScene("/", "wiped-storage", waitForOffer),
  "recovery-done": createScene(
    "/",
    "wiped-storage",
    "Recover my diary",
    waitForText("days recovered")
  ),
  "recovery-postponed": createMainScene("/", "wiped-storage", "Not now"),
  "recovery-card": createMainScene("/", "lost-month", waitForText("can be recovered")),
  "recovery-discard": createScene("/", "lost-month", "No thanks"),
  "recovery-no-copy": createScene("/", "lost-month,no-recovery-copy", waitForText("are missing"))
};
