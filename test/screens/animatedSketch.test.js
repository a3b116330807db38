// Runs the real Reanimated on fake timers. Tests that render routes get a mock of it instead.
import { act, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { getAnimatedStyle, useReducedMotion } from "react-native-reanimated";
import AnimatedSketch from "../../components/Sketch/AnimatedSketch";
import { getLibrarySketch } from "../../utils/sketch/library";

jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn()
}));

const SIZE = 46;

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getShadedWidth = () =>
  SIZE + getAnimatedStyle(screen.getByTestId("shading-clip")).transform[0].translateX;

function renderAnimatedSketch({ isMotionReduced = false, onRender = () => {} } = {}) {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(isMotionReduced);
  render(
    <Profiler id="sketch" onRender={onRender}>
      <AnimatedSketch sketch={getLibrarySketch("lib:cloud")} size={SIZE} testID="sketch" />
    </Profiler>
  );
}

test("shading starts only after the lines are drawn", async () => {
  renderAnimatedSketch();
  await advanceTime(600);
  expect(getShadedWidth()).toBe(0);
  await advanceTime(300);
  expect(getShadedWidth()).toBeGreaterThan(0);
});

test("React renders nothing while the animation runs", async () => {
  const onRender = jest.fn();
  renderAnimatedSketch({ onRender });
  onRender.mockClear();
  await advanceTime(1000);
  expect(onRender).not.toHaveBeenCalled();
});

test("only the finished sketch remains afterwards", async () => {
  renderAnimatedSketch();
  await advanceTime(1500);
  expect(screen.queryByTestId("line-trace")).toBeNull();
  expect(screen.getByTestId("sketch")).toBeOnTheScreen();
});

test("with Reduce Motion the sketch is finished at once", () => {
  renderAnimatedSketch({ isMotionReduced: true });
  expect(screen.queryByTestId("shading-clip")).toBeNull();
  expect(screen.getByTestId("sketch")).toBeOnTheScreen();
});
