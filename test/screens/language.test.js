import { screen } from "@testing-library/react-native";
import { TODAY, launchApp, leaveAndReturn, pressControl } from "../support/appDriver";
import { createEntry } from "../support/diaryFixtures";
import { createTestServices } from "../support/testServices";

function setPhoneLanguage(services, languageTag) {
  services.locale.getPreferences = () => ({ languageTag, firstWeekday: 1, uses24HourClock: true });
}

function launchInLanguage(languageTag, options) {
  const services = createTestServices();
  setPhoneLanguage(services, languageTag);
  return launchApp({ services, ...options });
}

test.each([
  ["es-MX", "Octubre de 2026"],
  ["de-AT", "Oktober 2026"],
  ["ko-KR", "2026년 10월"],
  ["en-TH", "October 2026"]
])("on a phone in %s the month is %s", async (languageTag, expected) => {
  await launchInLanguage(languageTag);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("the interface follows a change of the phone's language", async () => {
  const services = await launchApp({ url: "/settings" });
  setPhoneLanguage(services, "de-DE");
  await leaveAndReturn(services, 1000);
  expect(screen.getByText("Einstellungen")).toBeOnTheScreen();
});

test("a chosen language outlasts a restart", async () => {
  const services = await launchApp({ url: "/settings/language" });
  await pressControl("Deutsch", "radio");
  screen.unmount();
  await launchApp({ services, url: "/settings" });
  expect(screen.getByText("Einstellungen")).toBeOnTheScreen();
});

test("choosing a language translates the scheduled reminders", async () => {
  const diary = { settings: { reminderOn: true } };
  const { notifications } = await launchApp({ diary, url: "/settings/language" });
  await pressControl("日本語", "radio");
  const bodies = new Set([...notifications.pending.values()].map(({ body }) => body));
  expect([...bodies]).toEqual([expect.stringContaining("今日")]);
});

test("a line takes the handwriting of its script in any interface", async () => {
  const diary = { entries: [createEntry(TODAY, "비 오는 날")] };
  await launchApp({ diary, url: `/day/${TODAY}` });
  expect(screen.getByText("비 오는 날")).toHaveStyle({ fontFamily: "NanumPenScript_400Regular" });
});
