import { screen } from "@testing-library/react-native";
import { RECOVERY_IDLE_DELAY_MS } from "../../constants/storage";
import { rejectReads, removeValues, truncateValues } from "../storage/support/storedValues";
import {
  TODAY,
  advanceTime,
  changeAppState,
  launchApp,
  pressControl,
  pressDay,
  recordToday,
  settleApp
} from "../support/appDriver";
import { confirmDeleteAll } from "../support/backupDriver";
import { createDrawnSketch, createEntry, readStoredDiary } from "../support/diaryFixtures";

const DIARY = {
  entries: [
    createEntry("2026-08-01"),
    createEntry("2026-09-01"),
    createEntry("2026-10-01", "Still here", "drawn")
  ],
  sketches: [createDrawnSketch("drawn")]
};
const OFFER_TITLE = "Your days were kept safe";

const wipeStore = (store) => store.values.clear();
const removeEarlierMonths = (store) => removeValues(store, /:index|:month:2026-0/);

async function launchUntilIdle(settings) {
  const services = await launchApp({ diary: { ...DIARY, settings } });
  await advanceTime(RECOVERY_IDLE_DELAY_MS);
  return services;
}

async function restartApp(services, damageStore = () => {}) {
  screen.unmount();
  damageStore(services.keyValueStore);
  await launchApp({ services });
  await settleApp();
  return services;
}

const launchAfter = async (damageStore, settings) =>
  restartApp(await launchUntilIdle(settings), damageStore);

describe("after a wipe", () => {
  test("the recovery copy is offered in place of an empty diary", async () => {
    await launchAfter(wipeStore);
    expect(screen.getByText("3 days")).toBeOnTheScreen();
    expect(screen.queryByText("Add your first day")).toBeNull();
  });

  test("recovering leads to Month with every day", async () => {
    const { keyValueStore } = await launchAfter(wipeStore);
    await pressControl("Recover my diary");
    await settleApp();
    expect(screen.getByTestId("sketch-2026-10-01")).toBeOnTheScreen();
    expect(await readStoredDiary(keyValueStore)).toMatchObject(DIARY);
  });

  test("Delete all gives the number of days that were not recovered", async () => {
    await launchAfter(wipeStore);
    await pressControl("Not now");
    await pressControl("Settings");
    await pressControl("Delete all data");
    await confirmDeleteAll();
    expect(screen.getByText("Lose 3 days for good?")).toBeOnTheScreen();
  });

  test("a day recorded before recovering is kept", async () => {
    const services = await launchAfter(wipeStore);
    await pressControl("Not now");
    await recordToday("After the wipe");
    await restartApp(services);

    await pressControl("Recover");

    const { entries } = await readStoredDiary(services.keyValueStore);
    expect(entries).toMatchObject([...DIARY.entries, { text: "After the wipe" }]);
  });

  test("a day saved just before leaving the app is in the copy", async () => {
    const services = await launchApp();
    await recordToday("Ten seconds");
    await changeAppState(services, "background");
    await changeAppState(services, "active");
    await restartApp(services, wipeStore);

    await pressControl("Recover my diary");

    expect((await readStoredDiary(services.keyValueStore)).entries).toMatchObject([
      { date: TODAY }
    ]);
  });

  test("the offer is behind a lock that was turned on after the copy was made", async () => {
    const services = await launchUntilIdle();
    await pressControl("Settings");
    await pressControl(/lock/i, "switch");
    services.authenticator.result = "cancelled";

    await restartApp(services, wipeStore);

    expect(screen.getByText("Your diary is locked")).toBeOnTheScreen();
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test("the offer follows the unlock", async () => {
    await launchAfter(wipeStore, { lockOn: true });
    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });
});

describe("after the loss of the index and earlier months", () => {
  test("Month offers their days", async () => {
    await launchAfter(removeEarlierMonths);
    expect(screen.getByText("2 days can be recovered")).toBeOnTheScreen();
  });

  test("nothing is uploaded", async () => {
    const { backupStore } = await launchAfter(removeEarlierMonths, { backupOn: true });
    await recordToday("After the loss");
    await advanceTime(2 * 60 * 60 * 1000);
    expect(JSON.parse(backupStore.text).entries).toEqual(DIARY.entries);
  });

  test("dismissing the offer asks first, with the number of days", async () => {
    await launchAfter(removeEarlierMonths);
    await pressControl("No thanks");
    expect(screen.getByText("Lose 2 days for good?")).toBeOnTheScreen();
  });

  test("the card goes once the days are given up", async () => {
    await launchAfter(removeEarlierMonths);
    await pressControl("No thanks");
    await pressControl("Carry on without them");
    expect(screen.queryByTestId("recovery-card")).toBeNull();
  });

  test("Month reports the loss even without a recovery copy", async () => {
    await restartApp(await launchApp({ diary: DIARY }), removeEarlierMonths);
    expect(screen.getByText("Some days are missing")).toBeOnTheScreen();
  });
});

test("recovering a corrupt month clears its notice", async () => {
  await launchAfter((store) => truncateValues(store, /:month:2026-10/));
  expect(screen.getByText(/couldn't be read/)).toBeOnTheScreen();

  await pressControl("Recover");

  expect(screen.getByTestId("sketch-2026-10-01")).toBeOnTheScreen();
  expect(screen.queryByText(/couldn't be read/)).toBeNull();
});

test("a drawing that turns out to be unreadable is offered from the copy", async () => {
  await launchAfter((store) => rejectReads(store, /:sketch:/));
  await pressDay("2026-10-01");
  await pressControl("Back");
  expect(screen.getByText("1 day can be recovered")).toBeOnTheScreen();
});
