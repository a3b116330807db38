import useDrawingProgress from "../../hooks/sketch/useDrawingProgress";
import PencilSketch from "./PencilSketch";

/** A PencilSketch that draws itself stroke by stroke when it mounts. */
export default function AnimatedSketch(props) {
  return <PencilSketch {...props} progress={useDrawingProgress()} />;
}
