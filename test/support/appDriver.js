// Drives the real routes in app/ the way a user would.
import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { ServicesContext } from "../../contexts/ServicesContext";
import { traceTouch } from "./canvasDriver";
import { seedDiary } from "./diaryFixtures";
import { createTestServices } from "./testServices";

export { getSketchPaths } from "./sketchPaths";

export const TODAY = "2026-10-22";
export const DEFAULT_TIME = `${TODAY}T20:14`;

const SETTLE_PASS_COUNT = 4;

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets storage reads, navigation and the effects that they cause finish. */
export async function settleApp() {
  for (let pass = 0; pass < SETTLE_PASS_COUNT; pass += 1) await advanceTime(5);
}

/**
 * Starts the app at the local `time` and resolves to its services. `diary` is stored first.
 * To restart the app, call `screen.unmount()` and pass the same `services` again.
 */
export async function launchApp({
  services = createTestServices(),
  diary,
  time = DEFAULT_TIME,
  url = "/"
} = {}) {
  jest.useFakeTimers({ now: new Date(time) });
  if (diary) await seedDiary(services.keyValueStore, diary);
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  renderRouter("./app", { initialUrl: url, wrapper });
  await settleApp();
  return services;
}

/** Ends the app without letting it write anything more, as a kill does. */
export async function killApp({ keyValueStore }) {
  keyValueStore.interceptStep = () => {
    throw new Error("The process was killed");
  };
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  screen.unmount();
  await settleApp();
  warn.mockRestore();
  keyValueStore.recover();
}

export async function pressControl(name, role = /^(button|tab)$/) {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await settleApp();
}

export async function pressDay(date) {
  fireEvent.press(screen.getByTestId(`day-${date}`));
  await settleApp();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

export async function selectLibrarySketch(name) {
  await typeText("Search drawings", name);
  await pressControl(name);
}

/** Records today from the Month screen, up to and including the press on Save. */
export async function recordToday(text, sketchName = "cloud") {
  await pressControl("Add today");
  await typeText("Your line", text);
  await selectLibrarySketch(sketchName);
  await pressControl("Save");
}

/** Answers the open date or time picker with the local `time`. */
export async function chooseDateTime(time) {
  act(() => screen.getByTestId("date-time-dialog").props.onClose(new Date(time)));
  await settleApp();
}

/** Draws one stroke through `points`, given as `[x, y]` in canvas points. */
export async function drawStroke(points) {
  traceTouch(points);
  await settleApp();
}

/** Swipes the pager with `testId`. A positive `distance` moves right, to the previous page. */
export async function swipePager(testId, distance) {
  const event = { translationX: distance, velocityX: 0 };
  const states = [State.BEGAN, State.ACTIVE, State.END];
  act(() =>
    fireGestureHandler(
      getByGestureTestId(testId),
      states.map((state) => ({ ...event, state }))
    )
  );
  await settleApp();
}

export async function changeAppState({ appState }, state) {
  act(() => appState.change(state));
  await settleApp();
}

/** Sends the app to the background for `durationMs`, during which no timer runs. */
export async function leaveAndReturn(services, durationMs) {
  await changeAppState(services, "background");
  jest.setSystemTime(Date.now() + durationMs);
  await changeAppState(services, "active");
}

/** Silences the warning that the app logs for a failure that a test injects. */
export function silenceWarnings() {
  jest.spyOn(console, "warn").mockImplementation(() => {});
}

/** Returns the text of each heading. On Android, handwriting ends with a space. */
export function listHeadings() {
  return screen.getAllByRole("heading").map((heading) => heading.children.join("").trim());
}
