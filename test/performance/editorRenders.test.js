import { screen } from "@testing-library/react-native";
import { drawStroke, pressControl, typeText } from "../support/appDriver";
import { beginTouch, moveTouch } from "../support/canvasDriver";
import { launchDiary } from "./support/launchDiary";
import { listNativeViews, listViewsOfComponent, trackRenders } from "./support/nativeViews";

const trackComponent = (name) => trackRenders(() => listViewsOfComponent(screen.UNSAFE_root, name));

beforeEach(async () => {
  await launchDiary("30 days");
  await pressControl("Add today");
});

describe("typing", () => {
  beforeEach(() => typeText("Your line", "Rain and coffee, "));

  test("renders no calendar cell", async () => {
    const countRenders = trackComponent("DayCell");

    await typeText("Your line", "Rain and coffee, then a book");

    expect(countRenders()).toBe(0);
  });

  test("renders no library tile while the suggestions stay the same", async () => {
    const countRenders = trackComponent("LibraryTile");

    await typeText("Your line", "Rain and coffee, and ");

    expect(countRenders()).toBe(0);
  });

  test("renders no other library tile when the suggestions change", async () => {
    const countRenders = trackComponent("LibraryTile");

    await typeText("Your line", "A dog at the beach ");

    const suggestionViews = listViewsOfComponent(screen.getByTestId("suggestions"), "LibraryTile");
    expect(countRenders()).toBe(suggestionViews.length);
  });
});

describe("a touch move", () => {
  beforeEach(async () => {
    await pressControl("Draw");
    await drawStroke([
      [10, 10],
      [80, 120],
      [150, 20]
    ]);
    beginTouch([20, 200]);
  });

  test("renders no finished stroke", () => {
    const countRenders = trackRenders(() =>
      listNativeViews(screen.getByTestId("finished-strokes"))
    );

    moveTouch([60, 220]);

    expect(countRenders()).toBe(0);
  });

  test("renders the stroke in progress and nothing else", () => {
    const countRenders = trackRenders(() => listNativeViews(screen.UNSAFE_root));

    moveTouch([60, 220]);

    expect(countRenders()).toBe(listViewsOfComponent(screen.UNSAFE_root, "ActiveStroke").length);
  });
});
