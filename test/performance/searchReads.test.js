import { act, screen } from "@testing-library/react-native";
import { isLibraryId } from "../../utils/sketch/library";
import { advanceTime, pressControl, settleApp, typeText } from "../support/appDriver";
import { launchDiary, recordTraffic } from "./support/launchDiary";
import { ROW_HEIGHT, VIEWPORT_HEIGHT, reportListLayout } from "./support/listLayout";

function listMountedEntries() {
  const rows = screen.UNSAFE_root.findAll((node) => node.type.name === "SearchResultRow");
  return rows.map((row) => row.props.entry);
}

async function search(query) {
  await typeText("Search your diary", query);
  act(() => reportListLayout(screen.UNSAFE_root));
  await advanceTime(1000);
  await settleApp();
}

let keyValueStore;
let openingTraffic;

beforeEach(async () => {
  ({ keyValueStore } = await launchDiary("10 years"));
  openingTraffic = await recordTraffic(keyValueStore, () => pressControl("Search"));
});

test("loading ten years of lines reads no sketch", () => {
  expect(listMountedEntries()).not.toHaveLength(0);
  expect(openingTraffic.sketchIds).toEqual([]);
});

test("result rows read thumbnails, and no whole sketch", async () => {
  const { sketchIds } = await recordTraffic(keyValueStore, () => search("the"));

  expect(listMountedEntries().some((entry) => !isLibraryId(entry.sketchId))).toBe(true);
  expect(sketchIds).toEqual([]);
});

test("thousands of results mount at most one screen of rows below the visible ones", async () => {
  await search("t");

  expect(listMountedEntries().length).toBeLessThanOrEqual(
    Math.ceil((2 * VIEWPORT_HEIGHT) / ROW_HEIGHT)
  );
});
