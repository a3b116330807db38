import { screen } from "@testing-library/react-native";
import YearPage from "../../components/Calendar/YearPage";
import { getLibrarySketch } from "../../utils/sketch/library";
import { pressControl } from "../support/appDriver";
import { launchDiary, recordTraffic } from "./support/launchDiary";
import { listNativeViews, listSvgRoots } from "./support/nativeViews";

const DAY_COUNT = 364;
// With one Svg root per day, a day is a root, its group and a path.
const VIEWS_PER_SVG_ROOT = 3;

let diary;
let keyValueStore;
let yearPage;

beforeEach(async () => {
  ({ diary, keyValueStore } = await launchDiary("1 year"));
  await pressControl("Year view");
  yearPage = screen.UNSAFE_getByType(YearPage);
  expect(screen.getByText(`${DAY_COUNT} days drawn`)).toBeOnTheScreen();
});

test("a full year has one Svg root per month", () => {
  expect(listSvgRoots(yearPage)).toHaveLength(12);
});

test("a full year has less than half the native views of one Svg root per day", () => {
  expect(listNativeViews(yearPage).length).toBeLessThan((DAY_COUNT * VIEWS_PER_SVG_ROOT) / 2);
});

test("library and word thumbnails use their stored paths unchanged", () => {
  const sketchesById = new Map(diary.sketches.map((sketch) => [sketch.id, sketch]));
  const storedPaths = diary.entries
    .filter(({ date }) => date.startsWith("2026"))
    .map(({ sketchId }) => (sketchesById.get(sketchId) ?? getLibrarySketch(sketchId)).svgPath)
    .filter(Boolean);

  const renderedPaths = listNativeViews(yearPage, "RNSVGPath").map((path) => path.props.d);

  expect(renderedPaths).toEqual(expect.arrayContaining(storedPaths));
});

test("opening the year again reads nothing", async () => {
  await pressControl("Back");

  const traffic = await recordTraffic(keyValueStore, () => pressControl("Year view"));

  expect(traffic.keysRead).toBe(0);
});
