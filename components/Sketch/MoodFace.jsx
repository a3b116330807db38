import { getMoodFace } from "../../utils/sketch/moods";
import PencilSketch from "./PencilSketch";

/** The face of `mood`, from 1 to 5. The caller supplies the label. */
export default function MoodFace({ mood, size }) {
  return <PencilSketch sketch={getMoodFace(mood)} size={size} testID={`mood-face-${mood}`} />;
}
