import mark from "../../assets/mark.json";
import PencilSketch from "./PencilSketch";

export default function AppMark({ size }) {
  return <PencilSketch sketch={mark} size={size} />;
}
