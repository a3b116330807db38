// Counts over a react-test-renderer tree. A host element is one native view.
import { Platform } from "react-native";

const SVG_ROOT_TYPE = Platform.select({ ios: "RNSVGSvgView", android: "RNSVGSvgViewAndroid" });

/** Returns the host elements in `root`, or only those of the native `type`. */
export function listNativeViews(root, type) {
  return root.findAll((node) => (type ? node.type === type : typeof node.type === "string"));
}

export const listSvgRoots = (root) => listNativeViews(root, SVG_ROOT_TYPE);

/**
 * Returns a function that counts the views of `listViews()` that have rendered since this call.
 * React gives an element a new props object whenever its parent renders.
 */
export function trackRenders(listViews) {
  const initialProps = new Set(listViews().map((view) => view.props));
  if (initialProps.size === 0) throw new Error("listViews returned no view to track");
  return () => listViews().filter((view) => !initialProps.has(view.props)).length;
}

/** Returns the host elements of the components named `name` in `root`. */
export function listViewsOfComponent(root, name) {
  const components = root.findAll((node) => node.type.name === name);
  return components.flatMap((component) => listNativeViews(component));
}
