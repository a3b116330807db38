import { pressControl } from "../../../test/browser/support/phonePage.mjs";
import { SAMPLE, createScene, waitForYear } from "../steps.mjs";

const GRAPHITE_STEPS = ["Settings", (page) => pressControl(page, "Graphite", "radio")];

export default {
  "settings-graphite": createScene("/", SAMPLE, ...GRAPHITE_STEPS),
  "month-graphite": createScene("/", SAMPLE, ...GRAPHITE_STEPS, "Back"),
  "day-graphite": createScene("/", SAMPLE, ...GRAPHITE_STEPS, "Back", /October 20,/),
  "year-graphite": createScene("/", SAMPLE, ...GRAPHITE_STEPS, "Back", "Year view", waitForYear)
};
