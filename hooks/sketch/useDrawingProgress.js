import { useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

const DURATION_MS = 700;

/** Returns a fraction that rises from 0 to 1 after mounting. With Reduce Motion it is always 1. */
export default function useDrawingProgress() {
  const isMotionReduced = useReducedMotion();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    let startTime;
    let frameId = requestAnimationFrame(function drawFrame(time) {
      startTime ??= time;
      const fraction = Math.min(1, (time - startTime) / DURATION_MS);
      setProgress(fraction);
      if (fraction < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isMotionReduced]);

  return isMotionReduced ? 1 : progress;
}
