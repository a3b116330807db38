// A scene is `{ path, scenarios, prepare(page), isMain, isTranslated }`. Main scenes also run on
// other phone sizes and with large text, and translated scenes run only in the other languages.
// The clock is fixed at 22 October 2026, 20:14, unless `time` is set.
import { fillField, pressControl } from "../../test/browser/support/phonePage.mjs";

export const SAMPLE = "sample-diary";
export const LINE = "Rainy walk, then coffee and a good book";

/** Returns a `prepare` function. A string or pattern presses a control; a function is called. */
export function runSteps(...steps) {
  return async (page) => {
    for (const step of steps)
      await (typeof step === "function" ? step(page) : pressControl(page, step));
  };
}

export const fill = (name, text) => (page) => fillField(page, name, text);
export const selectTab = (name) => (page) => pressControl(page, name, "tab");
export const toggle = (name) => (page) => pressControl(page, name, "switch");
export const waitForText = (text) => (page) => page.getByText(text).first().waitFor();
export const waitForYear = (page) =>
  page
    .getByTestId(/^mini-month-/)
    .last()
    .waitFor();
const selectRainSuggestion = (page) => pressControl(page.getByTestId("suggestions"), "rain");
export const writeLine = (text) => runSteps(fill("Your line", text), selectRainSuggestion);
export const reopen = (path, scenarios) => (page) => {
  const fontScaleScenario = page.url().match(/font-scale-[\d.]+/)?.[0] ?? "";
  const url = new URL(path, page.url());
  url.searchParams.set("scenarios", `${scenarios},${fontScaleScenario}`);
  return page.goto(url.href);
};
export const enableBackup = runSteps(toggle(/^Automatic backup/), waitForText("Backed up"));
export const createScene = (path, scenarios, ...steps) => ({
  path,
  scenarios,
  prepare: runSteps(...steps)
});
export const createMainScene = (...values) => ({ ...createScene(...values), isMain: true });
