import { screen } from "@testing-library/react-native";
import { processColor, useColorScheme } from "react-native";
import { getPalette } from "../../utils/sketch/palette";
import { TODAY, launchApp, pressControl } from "../support/appDriver";
import { createDrawnSketch, createEntry } from "../support/diaryFixtures";
import { createSquareFill } from "../support/sketchFixtures";

const diary = {
  entries: [createEntry(TODAY, "A red square", "drawn-1")],
  sketches: [{ ...createDrawnSketch("drawn-1"), fills: [createSquareFill("red", 0.2, 0.8)] }]
};

function listFillColors(root) {
  return root.findAll((node) => node.type === "RNSVGPath").map((path) => path.props.fill?.payload);
}

const listCellColors = () => listFillColors(screen.getByTestId("month-sketches-2026-10"));
const getRedWash = (options) => processColor(getPalette(options).tones.red.wash);

async function chooseGraphite() {
  const services = await launchApp({ diary });
  await pressControl("Settings");
  await pressControl("Graphite", "radio");
  return services;
}

afterEach(() => useColorScheme.mockReturnValue("light"));

test("drawings are in colour by default", async () => {
  await launchApp({ diary });
  expect(listCellColors()).toContain(getRedWash({ sketchStyle: "color" }));
});

test("Graphite shades the month's drawings in grey", async () => {
  await chooseGraphite();
  await pressControl("Back");
  expect(listCellColors()).toContain(getRedWash({ sketchStyle: "graphite" }));
});

test("the choice survives a restart", async () => {
  const services = await chooseGraphite();
  screen.unmount();
  await launchApp({ services, url: "/settings" });
  expect(screen.getByRole("radio", { name: "Graphite" })).toBeChecked();
});

test("each option previews its own style", async () => {
  await launchApp({ url: "/settings" });
  expect(listFillColors(screen.getByTestId("preview-graphite"))).not.toEqual(
    listFillColors(screen.getByTestId("preview-color"))
  );
});

test("dark mode uses the dark pencils", async () => {
  useColorScheme.mockReturnValue("dark");
  await launchApp({ diary });
  expect(listCellColors()).toContain(getRedWash({ isDark: true }));
});

test("an exported picture has the chosen style on light paper, also in dark mode", async () => {
  const services = await chooseGraphite();
  screen.unmount();
  useColorScheme.mockReturnValue("dark");
  await launchApp({ services, url: `/picture/${TODAY}` });
  expect(listFillColors(screen.root)).toContain(getRedWash({ sketchStyle: "graphite" }));
});
