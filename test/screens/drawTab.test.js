import { act, screen } from "@testing-library/react-native";
import { getLibrarySketch } from "../../utils/sketch/library";
import {
  TODAY,
  advanceTime,
  drawStroke,
  getSketchPaths,
  pressControl,
  selectLibrarySketch
} from "../support/appDriver";
import { beginTouch, cancelTouch, moveTouch, traceTouch } from "../support/canvasDriver";
import { createDrawnSketch, createGeneratedSketch } from "../support/diaryFixtures";
import { V_STROKE, editToday, getButton, openTab, saveAndRead } from "../support/editorDriver";

const CIRCLE_CENTER = [300, 300];
const CIRCLE_STROKE = Array.from({ length: 13 }, (_, index) => [
  300 + 120 * Math.cos((index * Math.PI) / 6),
  300 + 120 * Math.sin((index * Math.PI) / 6)
]);

const countStrokes = () => getSketchPaths("finished-strokes").length;
const chooseOption = (name) => pressControl(name, "radio");
const tapCanvas = (point) => drawStroke([point]);

function editDrawing(strokeCount) {
  const sketch = createDrawnSketch("drawn-1");
  return editToday({ ...sketch, strokes: Array(strokeCount).fill(sketch.strokes[0]) });
}

describe("the pencil", () => {
  test("a dot alone is not a drawing, and a hint says why", async () => {
    await openTab("Draw");
    await tapCanvas([50, 50]);
    expect(getButton("Done")).toBeDisabled();
    expect(getButton("Save")).toBeDisabled();
    expect(screen.getByText("Add a stroke to make it a drawing")).toBeOnTheScreen();
  });

  test("a stroke has the chosen width and colour", async () => {
    const services = await openTab("Draw");
    await chooseOption("Thick pencil");
    await chooseOption("Teal pencil");
    await drawStroke(V_STROKE);
    await pressControl("Done");
    const [{ strokes }] = (await saveAndRead(services)).sketches;
    expect(strokes).toMatchObject([{ width: 0.028, color: "teal" }]);
  });

  test("stroke 201 is ignored with a toast", async () => {
    await editDrawing(200);
    await drawStroke(V_STROKE);
    expect(countStrokes()).toBe(200);
    expect(screen.getByText("A drawing can have up to 200 strokes")).toBeOnTheScreen();
  });

  test("two strokes that end before the next render are both kept", async () => {
    await openTab("Draw");
    act(() => [V_STROKE, CIRCLE_STROKE].forEach(traceTouch));
    expect(countStrokes()).toBe(2);
  });

  test("a touch that the system cancels draws nothing", async () => {
    await openTab("Draw");
    beginTouch([20, 20]);
    moveTouch([90, 90]);
    cancelTouch([90, 90]);
    expect(countStrokes()).toBe(0);
  });

  test("midnight adds nothing above the canvas", async () => {
    await openTab("Draw", { time: `${TODAY}T23:59` });
    await advanceTime(2 * 60 * 1000);
    await drawStroke(V_STROKE);
    expect(screen.getByText("Today, Oct 23")).toBeOnTheScreen();
    expect(screen.queryByText("Write about yesterday")).toBeNull();
  });
});

describe("fill and eraser", () => {
  test("a tap inside a circle shades it with the chosen pencil", async () => {
    const services = await openTab("Draw");
    await drawStroke(CIRCLE_STROKE);
    await chooseOption("Fill");
    await chooseOption("Yellow pencil");
    await tapCanvas(CIRCLE_CENTER);
    expect((await saveAndRead(services)).sketches[0].fills).toMatchObject([{ color: "yellow" }]);
  });

  test("a tap outside every shape says what to do", async () => {
    await editDrawing(1);
    await chooseOption("Fill");
    await tapCanvas(CIRCLE_CENTER);
    expect(screen.getByText("Tap inside a closed shape to colour it")).toBeOnTheScreen();
  });

  test("no pencil width is selected while the eraser is", async () => {
    await openTab("Draw");
    await chooseOption("Eraser");
    expect(screen.getByRole("radio", { name: "Medium pencil" })).not.toBeChecked();
  });

  test("the eraser removes an earlier stroke and keeps the later one", async () => {
    await openTab("Draw");
    await drawStroke(V_STROKE);
    await drawStroke(CIRCLE_STROKE);
    const [, circlePath] = getSketchPaths("finished-strokes");
    await chooseOption("Eraser");
    await tapCanvas(V_STROKE[0]);
    expect(getSketchPaths("finished-strokes")).toEqual([circlePath]);
  });

  test("a stroke disappears before the eraser is lifted", async () => {
    await openTab("Draw");
    await drawStroke(V_STROKE);
    await chooseOption("Eraser");
    beginTouch(V_STROKE[0]);
    expect(countStrokes()).toBe(0);
  });
});

describe("history", () => {
  test("editing a drawn day reopens its strokes", async () => {
    await editDrawing(2);
    expect(countStrokes()).toBe(2);
  });

  test("Undo removes the last stroke of a reopened drawing", async () => {
    await editDrawing(2);
    await pressControl("Undo");
    expect(countStrokes()).toBe(1);
  });

  test("Clear removes the drawing from the entry", async () => {
    await editDrawing(2);
    await pressControl("Clear");
    expect(getButton("Save")).toBeDisabled();
  });

  test("Undo brings back a cleared drawing after a visit to another tab", async () => {
    await editDrawing(2);
    await pressControl("Clear");
    await pressControl("Library");
    await pressControl("Draw");
    await pressControl("Undo");
    expect(countStrokes()).toBe(2);
  });

  test("Clear, one touch and Undo twice bring back the drawing", async () => {
    await editDrawing(2);
    await pressControl("Clear");
    await tapCanvas([50, 50]);
    await pressControl("Undo");
    await pressControl("Undo");
    expect(countStrokes()).toBe(2);
  });

  test("Redo clears again", async () => {
    await editDrawing(2);
    await pressControl("Clear");
    await pressControl("Undo");
    await pressControl("Redo");
    expect(countStrokes()).toBe(0);
  });

  test.each([
    ["cloud", undefined],
    ["seagull", createGeneratedSketch("word-1", "seagull")]
  ])("undoing the only stroke brings back the day's %s", async (label, sketch) => {
    await editToday(sketch);
    await pressControl("Draw");
    await drawStroke(V_STROKE);
    await pressControl("Undo");
    expect(screen.getByLabelText(`Drawing: ${label}`)).toBeOnTheScreen();
    expect(getButton("Save")).toBeEnabled();
  });

  test("Save asks if the canvas shows another drawing than the chosen one", async () => {
    await editDrawing(1);
    await pressControl("Library");
    await selectLibrarySketch("sun");
    await pressControl("Draw");
    await pressControl("Save");
    expect(screen.getByText("Which drawing?")).toBeOnTheScreen();
  });
});

describe("Draw on it", () => {
  async function drawOn(sketch) {
    const services = await editToday(sketch);
    await pressControl("Draw");
    await pressControl("Draw on it");
    return services;
  }

  test("saves a library drawing together with the added stroke", async () => {
    const services = await drawOn();
    await drawStroke(V_STROKE);
    const { svgPath, fills } = getLibrarySketch("lib:cloud");
    expect((await saveAndRead(services)).sketches).toMatchObject([
      { source: "drawn", svgPath, fills, strokes: [expect.anything()] }
    ]);
  });

  test("keeps the source of a word sketch, so that exports credit it", async () => {
    const services = await drawOn(createGeneratedSketch("word-1"));
    await drawStroke(V_STROKE);
    expect((await saveAndRead(services)).sketches).toMatchObject([
      { source: "generated", strokes: [expect.anything()] }
    ]);
  });

  test("stores no copy if nothing is added", async () => {
    const { entries, sketches } = await saveAndRead(await drawOn());
    expect({ sketchId: entries[0].sketchId, sketches }).toEqual({
      sketchId: "lib:cloud",
      sketches: []
    });
  });
});
