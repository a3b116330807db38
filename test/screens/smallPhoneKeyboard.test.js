import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, Keyboard } from "react-native";
import { drawStroke, launchApp, pressControl, typeText } from "../support/appDriver";
import { V_STROKE, openTab, saveAndRead } from "../support/editorDriver";

beforeAll(() => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } });
  jest.spyOn(Keyboard, "isVisible").mockReturnValue(true);
});

test("while the line is typed, the suggestions take the place of the search field", async () => {
  await launchApp({ url: "/editor" });
  await typeText("Your line", "Coffee");
  expect(screen.getByTestId("suggestions")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Search drawings")).toBeNull();
});

test("while a word is typed, the line makes room and Save stays", async () => {
  await launchApp({ url: "/editor" });
  await pressControl("Word");
  fireEvent(screen.getByLabelText("Type any word"), "focus");
  expect(screen.queryByLabelText("Your line")).toBeNull();
  expect(screen.getByRole("button", { name: "Save" })).toBeOnTheScreen();
});

test("the name of a finished drawing is the last control above the keyboard", async () => {
  await openTab("Draw");
  await drawStroke(V_STROKE);
  await pressControl("Done");
  expect(screen.getByLabelText("Name it, if you like")).toBeOnTheScreen();
  expect(screen.queryByText("Keep drawing")).toBeNull();
});

test("the pencil widths open from one button", async () => {
  const services = await openTab("Draw");
  await pressControl("Pencil width");
  await pressControl("Thin pencil", "radio");
  await drawStroke(V_STROKE);
  expect((await saveAndRead(services)).sketches[0].strokes[0].width).toBe(0.008);
});
