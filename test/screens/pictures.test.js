import { screen, within } from "@testing-library/react-native";
import { PixelRatio } from "react-native";
import { advanceTime, launchApp, pressControl, silenceWarnings } from "../support/appDriver";
import { createDrawnSketch, createEntry, createGeneratedSketch } from "../support/diaryFixtures";

const PERIODS = ["2026", "2026-03", "2026-03-04"];

function launchAt(url, sketch = createDrawnSketch("own")) {
  const entries = [createEntry("2026-03-04", "A good day", sketch.id)];
  return launchApp({ diary: { entries, sketches: [sketch] }, url });
}

const getPicture = () => within(screen.getByTestId("picture"));

test.each([
  ["2026", "2026"],
  ["2026-03", "March 2026"],
  ["2026-03-04", "March 4, 2026"]
])("the picture of %s has the title %s", async (period, title) => {
  await launchAt(`/picture/${period}`);
  expect(getPicture().getByText(title)).toBeOnTheScreen();
});

test.each(PERIODS)("the picture of %s has no control", async (period) => {
  await launchAt(`/picture/${period}`);
  expect(getPicture().queryByRole("button")).toBeNull();
});

test("a picture has the mark", async () => {
  await launchAt("/picture/2026");
  expect(getPicture().getByText("Pencilday")).toBeOnTheScreen();
});

test("the picture of an empty year is not found", async () => {
  await launchAt("/picture/2030");
  expect(screen.getByText("No such page")).toBeOnTheScreen();
});

test.each([2, 3])("the captured view is 2,160 px wide at the pixel ratio %d", async (ratio) => {
  jest.spyOn(PixelRatio, "get").mockReturnValue(ratio);
  await launchAt("/picture/2026-03-04");
  const view = screen.getByTestId("exported-picture", { includeHiddenElements: true });
  expect(view).toHaveStyle({ width: 2160 / ratio });
});

test.each(PERIODS)("the picture of %s with a word sketch credits OpenMoji", async (period) => {
  await launchAt(`/picture/${period}`, createGeneratedSketch("own"));
  expect(getPicture().getByText(/OpenMoji/)).toBeOnTheScreen();
});

test("a picture with a word sketch credits KanjiVG, the source of Japanese lettering", async () => {
  await launchAt("/picture/2026", createGeneratedSketch("own"));
  expect(getPicture().getByText(/KanjiVG .*CC BY-SA 3\.0/)).toBeOnTheScreen();
});

test("a picture without a word sketch has no credit", async () => {
  await launchAt("/picture/2026");
  expect(getPicture().queryByText(/OpenMoji/)).toBeNull();
});

test("the Feelings picture shows no sketch, so it has no credit", async () => {
  await launchAt("/picture/2026?mode=feelings", createGeneratedSketch("own"));
  expect(getPicture().queryByText(/OpenMoji/)).toBeNull();
});

test("Share hands the capture to the share sheet", async () => {
  const { images } = await launchAt("/picture/2026-03");
  await pressControl("Share");
  expect(images.share).toHaveBeenCalledWith("file:///cache/capture.png");
});

test("a shared capture is released", async () => {
  const { images } = await launchAt("/picture/2026-03");
  await pressControl("Share");
  expect(images.release).toHaveBeenCalledWith("file:///cache/capture.png");
});

test("Save to Photos closes the picture", async () => {
  await launchAt("/year/2026");
  await pressControl("Save image");
  await pressControl("Save to Photos");
  expect(screen).toHavePathname("/year/2026");
});

test("Close during Save to Photos goes back once", async () => {
  const { images } = await launchAt("/year/2026");
  images.saveToPhotos.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 1000, "saved"))
  );
  await pressControl("Save image");
  await pressControl("Save to Photos");
  await pressControl("Close");
  await advanceTime(1000);
  expect(screen).toHavePathname("/year/2026");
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
