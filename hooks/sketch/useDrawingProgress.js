import { useEffect, useState } from "react";
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const LINE_DURATION_MS = 650;
const SHADING_DURATION_MS = 550;

/**
 * Returns two shared values that rise from 0 to 1 after mounting, one after the other, and
 * `isFinished`, which is the only React state. With Reduce Motion it starts finished.
 */
export default function useDrawingProgress() {
  const [isFinished, setIsFinished] = useState(useReducedMotion());
  const lineProgress = useSharedValue(0);
  const shadingProgress = useSharedValue(0);

  useEffect(() => {
    if (isFinished) return;
    lineProgress.set(withTiming(1, { duration: LINE_DURATION_MS, easing: Easing.linear }));
    const shading = withTiming(1, { duration: SHADING_DURATION_MS }, (isComplete) => {
      if (isComplete) scheduleOnRN(setIsFinished, true);
    });
    shadingProgress.set(withDelay(LINE_DURATION_MS, shading));
  }, [isFinished, lineProgress, shadingProgress]);

  return { lineProgress, shadingProgress, isFinished };
}
