import { createContext, useContext } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { DARK_COLORS, LIGHT_COLORS } from "../constants/colors";

export const ThemeContext = createContext(LIGHT_COLORS);

export function ThemeProvider({ children }) {
  const colors = useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
  return <ThemeContext value={colors}>{children}</ThemeContext>;
}

export function useColors() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet `defineStyles(colors)` for the current theme. */
export function createThemedStyles(defineStyles) {
  const styleSheets = new Map(
    [LIGHT_COLORS, DARK_COLORS].map((colors) => [colors, StyleSheet.create(defineStyles(colors))])
  );
  return function useStyles() {
    return styleSheets.get(useColors());
  };
}
