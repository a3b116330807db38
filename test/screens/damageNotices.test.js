import { screen } from "@testing-library/react-native";
import { truncateValues } from "../storage/support/storedValues";
import { launchApp } from "../support/appDriver";
import { createEntry, seedDiary } from "../support/diaryFixtures";
import { createTestServices } from "../support/testServices";

const NOTICE = /couldn't be read. It stays on your phone/;
const entries = [createEntry("2026-03-04"), { ...createEntry("2026-04-01"), note: "A note" }];

async function launchWithDamage(url, keyPattern) {
  const services = createTestServices();
  await seedDiary(services.keyValueStore, { entries });
  truncateValues(services.keyValueStore, keyPattern);
  await launchApp({ services, url });
}

test.each(["/year/2026", "/search", "/picture/2026", "/picture/2026-03"])(
  "%s reports a damaged month",
  async (url) => {
    await launchWithDamage(url, /:month:2026-03/);
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  }
);

test("the picture of an intact month reports nothing", async () => {
  await launchWithDamage("/picture/2026-04", /:month:2026-03/);
  expect(screen.queryByText(NOTICE)).toBeNull();
});

test("Day reports a damaged note", async () => {
  await launchWithDamage("/day/2026-04-01", /:note/);
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});
