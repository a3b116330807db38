import { screen } from "@testing-library/react-native";
import { fontScale } from "../../services/fontScale";
import { launchApp } from "../support/appDriver";
import { createEntry } from "../support/diaryFixtures";
import { createTestServices } from "../support/testServices";

function launchWithFontScale(scale, url) {
  const services = createTestServices({ fontScale: { ...fontScale, get: () => scale } });
  return launchApp({
    services,
    url,
    diary: { entries: [{ ...createEntry("2026-10-21"), mood: 4 }] }
  });
}

test("body text and its line height follow the system's text size", async () => {
  await launchWithFontScale(2, "/settings");
  expect(screen.getByText("Evening reminder")).toHaveStyle({ fontSize: 32, lineHeight: 46 });
});

test("text in the month grid grows only as far as its row allows", async () => {
  await launchWithFontScale(2, "/");
  expect(screen.getByText("22")).toHaveStyle({ fontSize: 20, lineHeight: 22.5 });
});

test("a mood's dab grows with the day's number", async () => {
  await launchWithFontScale(2, "/");
  const dabHeight = 21;
  expect(screen.getByTestId("mood-dab-4").props.strokeWidth).toBeCloseTo(dabHeight * 0.3);
});

test("an exported picture ignores the system's text size", async () => {
  await launchWithFontScale(2, "/picture/2026");
  expect(screen.getByText("Pencilday")).toHaveStyle({ fontSize: 20 });
});
