import { createContext, useContext } from "react";
import { useStoredState } from "./StorageContext";

// The default applies before the diary, which holds the setting, has been opened.
export const SketchStyleContext = createContext("color");

export function SketchStyleProvider({ children }) {
  const sketchStyle = useStoredState((state) => state.settings.sketchStyle);
  return <SketchStyleContext value={sketchStyle}>{children}</SketchStyleContext>;
}

export function useSketchStyle() {
  return useContext(SketchStyleContext);
}
