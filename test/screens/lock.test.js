import { act, screen } from "@testing-library/react-native";
import { pauseReads } from "../storage/support/storedValues";
import {
  TODAY,
  advanceTime,
  changeAppState,
  launchApp,
  leaveAndReturn,
  pressControl,
  pressDay,
  settleApp
} from "../support/appDriver";
import { createEntry, readStoredDiary } from "../support/diaryFixtures";
import { createTestServices } from "../support/testServices";

const SECRET = "A secret";
const diary = { entries: [createEntry(TODAY, SECRET)], settings: { lockOn: true } };

const queryUnlockButton = () => screen.queryByRole("button", { name: "Unlock" });
const getLockSwitch = () => screen.getByRole("switch", { name: /^Face lock/ });

function createServices(authenticatorState) {
  const services = createTestServices();
  Object.assign(services.authenticator, authenticatorState);
  return services;
}

function launchLocked(options) {
  return launchApp({ services: createServices({ result: "cancelled" }), diary, ...options });
}

/** Unlocks at launch. Every later check is cancelled. */
async function launchUnlocked(options) {
  const services = await launchApp({ diary, ...options });
  services.authenticator.result = "cancelled";
  return services;
}

async function unlock({ authenticator }) {
  authenticator.result = "success";
  await pressControl("Unlock");
}

describe("while locked", () => {
  test.each(["/", `/day/${TODAY}`, "/search", `/editor?edit=${TODAY}`, `/picture/${TODAY}`])(
    "a link to %s renders no content",
    async (url) => {
      await launchLocked({ url });
      expect(queryUnlockButton()).toBeOnTheScreen();
      expect(JSON.stringify(screen.toJSON())).not.toContain(SECRET);
    }
  );

  test("a dialog that was open is gone", async () => {
    const services = await launchUnlocked();
    await pressDay(TODAY);
    await pressControl("Delete");
    await leaveAndReturn(services, 61 * 1000);
    expect(JSON.stringify(screen.toJSON())).not.toContain("Delete this day?");
  });

  test("an export that finishes does not open the share sheet", async () => {
    const services = await launchUnlocked();
    const { keyValueStore, backupFiles } = services;
    await pressControl("Settings");
    await pressControl(/^Backup and export/);
    const resumeReads = pauseReads(keyValueStore);
    await pressControl(/^Export a copy/);
    await leaveAndReturn(services, 61 * 1000);

    resumeReads();
    await settleApp();

    expect(backupFiles.share).not.toHaveBeenCalled();
  });

  test("the app state changes that the prompt causes do not prompt again", async () => {
    const services = await launchLocked();
    await changeAppState(services, "inactive");
    await changeAppState(services, "active");
    expect(services.authenticator.authenticate).toHaveBeenCalledTimes(1);
  });

  test("without biometrics the screen says so and falls back to the passcode", async () => {
    const services = createServices({ capability: "passcode", result: "cancelled" });
    await launchApp({ services, diary });
    expect(screen.getByText("Face recognition unavailable")).toBeOnTheScreen();
    expect(services.authenticator.authenticate).toHaveBeenCalled();
  });

  test("a removed passcode is explained and the diary opens", async () => {
    await launchApp({ services: createServices({ capability: "none" }), diary });
    expect(screen.getByText("This phone no longer has a passcode")).toBeOnTheScreen();
    await pressControl("Open my diary");
    expect(screen.getByText("October 2026")).toBeOnTheScreen();
  });
});

describe("unlocking", () => {
  test("leads to the editor if the reminder tap arrived before the app was active", async () => {
    const services = await launchApp({ diary });
    await changeAppState(services, "background");
    await advanceTime(61 * 1000);
    await act(async () => services.notifications.tap("2026-10-21"));
    await changeAppState(services, "active");
    expect(screen).toHavePathnameWithParams("/editor?date=2026-10-21");
  });

  test("says so if the lock interrupted a restore", async () => {
    const services = await launchApp({ diary });
    services.backupFiles.pick.mockReturnValue(new Promise(() => {}));
    await pressControl("Settings");
    await pressControl(/^Backup and export/);
    await pressControl("Restore");
    await pressControl("From a file");
    await leaveAndReturn(services, 61 * 1000);
    expect(screen.getByText("The diary locked before that was finished")).toBeOnTheScreen();
  });

  test("leads to Month, also after a deep link", async () => {
    await unlock(await launchLocked({ url: "/search" }));
    expect(screen).toHavePathname("/");
  });

  test("leads to Month from the screen that was open", async () => {
    const services = await launchUnlocked();
    await pressDay(TODAY);
    await leaveAndReturn(services, 61 * 1000);
    await unlock(services);
    expect(screen).toHavePathname("/");
  });

  test("leads to the editor if a reminder was tapped", async () => {
    const services = createServices({ result: "cancelled" });
    services.notifications.tap("2026-10-21");
    await unlock(await launchApp({ services, diary }));
    expect(screen).toHavePathnameWithParams("/editor?date=2026-10-21");
  });
});

describe("leaving the app", () => {
  test("for less than 60 s does not lock", async () => {
    await leaveAndReturn(await launchUnlocked(), 59 * 1000);
    expect(queryUnlockButton()).toBeNull();
  });

  test("does not lock while the lock is off", async () => {
    await leaveAndReturn(await launchUnlocked({ diary: {} }), 61 * 1000);
    expect(queryUnlockButton()).toBeNull();
  });

  test("locks if the clock was set back to hide the time away", async () => {
    const services = await launchUnlocked();
    await changeAppState(services, "background");
    await advanceTime(10 * 60 * 1000);
    jest.setSystemTime(Date.now() - 9.5 * 60 * 1000);
    await changeAppState(services, "active");
    expect(queryUnlockButton()).toBeOnTheScreen();
  });

  test("covers the diary for the app switcher", async () => {
    const services = await launchUnlocked();
    await changeAppState(services, "inactive");
    expect(screen.queryByText("October 2026")).toBeNull();
    expect(services.screenPrivacy.setEnabled).toHaveBeenLastCalledWith(true);
  });
});

describe("the setting", () => {
  test("turns on after a successful check", async () => {
    const { keyValueStore } = await launchApp({ url: "/settings" });
    await pressControl(/^Face lock/, "switch");
    expect((await readStoredDiary(keyValueStore)).settings.lockOn).toBe(true);
  });

  test("stays off after a cancelled check", async () => {
    await launchApp({ services: createServices({ result: "cancelled" }), url: "/settings" });
    await pressControl(/^Face lock/, "switch");
    expect(getLockSwitch()).not.toBeChecked();
  });

  test("stays on after a cancelled check", async () => {
    await launchUnlocked();
    await pressControl("Settings");
    await pressControl(/^Face lock/, "switch");
    expect(getLockSwitch()).toBeChecked();
  });

  test("cannot be turned on without a device passcode", async () => {
    await launchApp({ services: createServices({ capability: "none" }), url: "/settings" });
    await pressControl(/^Face lock/, "switch");
    await pressControl("OK");
    expect(getLockSwitch()).not.toBeChecked();
  });
});
