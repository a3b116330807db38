// The JavaScript engine stays in the process's time zone, as Hermes does, while the phone's changes.
import { screen } from "@testing-library/react-native";
import {
  chooseDateTime,
  launchApp,
  leaveAndReturn,
  pressControl,
  recordToday
} from "../support/appDriver";
import { readStoredDiary } from "../support/diaryFixtures";
import { createTestServices } from "../support/testServices";

async function flyFromLondonToAuckland(settings) {
  const services = createTestServices();
  services.clock.getTimeZone = () => "Europe/London";
  await launchApp({ services, time: "2026-10-22T18:00Z", diary: { settings } });
  services.clock.getTimeZone = () => "Pacific/Auckland";
  await leaveAndReturn(services, 1000);
  return services;
}

test("today is the date at the destination", async () => {
  await flyFromLondonToAuckland();
  expect(screen.getByLabelText(/^Today, Friday, October 23/)).toBeOnTheScreen();
});

test("an entry is saved on the date at the destination", async () => {
  const { keyValueStore } = await flyFromLondonToAuckland();
  await recordToday("Landed");
  expect((await readStoredDiary(keyValueStore)).entries[0].date).toBe("2026-10-23");
});

test("the reminder fires at its time at the destination", async () => {
  const { notifications } = await flyFromLondonToAuckland({ reminderOn: true });
  expect(notifications.pending.get("2026-10-23").timestamp).toBe(
    Date.parse("2026-10-23T21:00+13:00")
  );
});

test("a picked reminder time is the time at the destination", async () => {
  await flyFromLondonToAuckland();
  await pressControl("Settings");
  await pressControl(/^Time/);
  await chooseDateTime("2024-01-10T19:30+13:00");
  expect(screen.getByText("19:30")).toBeOnTheScreen();
});
