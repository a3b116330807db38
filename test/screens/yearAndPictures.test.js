import { screen, within } from "@testing-library/react-native";
import { launchApp, pressControl, silenceWarnings } from "../support/appDriver";
import { createEntry } from "../support/diaryFixtures";

const diary = {
  entries: ["2025-06-01", "2026-03-04", "2026-03-05"].map((date) => createEntry(date))
};
const launchAt = (url) => launchApp({ diary, url });

describe("Year", () => {
  test("shows the count of days drawn", async () => {
    await launchAt("/year/2026");
    expect(screen.getByText("2 days drawn")).toBeOnTheScreen();
  });

  test("is twelve stops for a screen reader", async () => {
    await launchAt("/year/2026");
    expect(screen.getAllByRole("button", { name: /drawn$/ })).toHaveLength(12);
  });

  test("the arrow shows the previous year's entries", async () => {
    await launchAt("/year/2026");
    await pressControl("Previous year");
    expect(screen.getByTestId("thumbnail-2025-06-01")).toBeOnTheScreen();
  });

  test("tapping a month opens it", async () => {
    await launchAt("/year/2026");
    await pressControl("March, 2 days drawn");
    expect(screen).toHavePathname("/");
    expect(screen.getByText("March 2026")).toBeOnTheScreen();
  });
});

describe("pictures", () => {
  test.each([
    ["2026", "2026"],
    ["2026-03", "March"],
    ["2026-03-04", "March 4"]
  ])("the picture of %s has its title and the mark, and no control", async (period, title) => {
    await launchAt(`/picture/${period}`);
    const picture = within(screen.getByTestId("picture"));
    expect(picture.getByText(title)).toBeOnTheScreen();
    expect(picture.getByText("Pencilday")).toBeOnTheScreen();
    expect(picture.queryByRole("button")).toBeNull();
  });

  test("Share hands the capture to the share sheet and releases it", async () => {
    const { images } = await launchAt("/picture/2026-03");
    await pressControl("Share");
    expect(images.share).toHaveBeenCalledWith("file:///cache/capture.png");
    expect(images.release).toHaveBeenCalledWith("file:///cache/capture.png");
  });

  test("denied photo access links to the system settings", async () => {
    const { images, systemSettings } = await launchAt("/picture/2026");
    images.saveToPhotos.mockResolvedValue("denied");
    await pressControl("Save to Photos");
    await pressControl("Open phone settings");
    expect(systemSettings.open).toHaveBeenCalled();
  });

  test("a failed capture is reported", async () => {
    silenceWarnings();
    const { images } = await launchAt("/picture/2026");
    images.capture.mockRejectedValue(new Error("Injected capture failure"));
    await pressControl("Save to Photos");
    expect(screen.getByText("Couldn't make the picture")).toBeOnTheScreen();
  });
});
