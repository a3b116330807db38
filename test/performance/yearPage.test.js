import { screen } from "@testing-library/react-native";
import YearPage from "../../components/Calendar/YearPage";
import { getLibrarySketch, isLibraryId } from "../../utils/sketch/library";
import { pressControl } from "../support/appDriver";
import { launchDiary, recordTraffic } from "./support/launchDiary";
import { listNativeViews, listSvgRoots } from "./support/nativeViews";

const DAY_COUNT = 364;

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

test("a full year has at most 1,300 native views", () => {
  expect(listNativeViews(yearPage).length).toBeLessThanOrEqual(1300);
});

test("library outlines use their stored paths unchanged", () => {
  const storedPaths = diary.entries
    .filter(({ date, sketchId }) => date.startsWith("2026") && isLibraryId(sketchId))
    .map(({ sketchId }) => getLibrarySketch(sketchId).svgPath);

  const renderedPaths = listNativeViews(yearPage, "RNSVGPath").map((path) => path.props.d);

  expect(renderedPaths).toEqual(expect.arrayContaining(storedPaths));
});

test("opening the year again reads nothing", async () => {
  await pressControl("Back");

  const traffic = await recordTraffic(keyValueStore, () => pressControl("Year view"));

  expect(traffic.keysRead).toBe(0);
});
