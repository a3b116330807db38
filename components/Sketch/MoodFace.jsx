import { useMemo } from "react";
import { getMoodFace } from "../../utils/sketch/moods";
import PencilSketch from "./PencilSketch";

/** The face of `mood`, from 1 to 5. `isMuted` omits its colour. The caller supplies the label. */
export default function MoodFace({ mood, size, isMuted = false }) {
  const face = useMemo(
    () => (isMuted ? { ...getMoodFace(mood), fills: [] } : getMoodFace(mood)),
    [mood, isMuted]
  );
  return <PencilSketch sketch={face} size={size} testID={`mood-face-${mood}`} />;
}
