// Stored data names a pencil. Each theme has its own value for that name.
import { DARK_COLORS, LIGHT_COLORS } from "./colors.js";

export const GRAPHITE = "graphite";

export const LIGHT_PENCILS = {
  graphite: LIGHT_COLORS.text,
  red: "#E2594F",
  orange: "#F0953C",
  yellow: "#F2C53D",
  green: "#6FAE5B",
  teal: "#4DB3A6",
  blue: "#5C9FDC",
  violet: "#9A82CF",
  pink: "#EE8FA8",
  brown: "#A9744A",
  gray: "#8B8681"
};

export const DARK_PENCILS = {
  graphite: DARK_COLORS.text,
  red: "#FF6F66",
  orange: "#FFA552",
  yellow: "#FFDA57",
  green: "#86CF70",
  teal: "#5AD1C2",
  blue: "#72B8F7",
  violet: "#B79DF2",
  pink: "#FF9FBA",
  brown: "#CC9263",
  gray: "#A9A7A8"
};

export const PENCIL_NAMES = Object.keys(LIGHT_PENCILS);

// The fill of what is left as paper, such as skin and snow. Only dark paper needs it painted.
export const WHITE = "white";
export const DARK_WHITE_COLOR = "#EEEAE6";
export const FILL_COLOR_NAMES = [...PENCIL_NAMES, WHITE];

// From worst to best.
export const MOODS = [1, 2, 3, 4, 5];

// The scale runs from blue to orange, so it does not depend on red-green discrimination.
export const MOOD_COLORS = { 1: "#5B63A8", 2: "#8FB4D9", 3: "#D9CFC0", 4: "#F4C95D", 5: "#EE8A4E" };
export const DARK_MOOD_COLORS = {
  1: "#7C83DB",
  2: "#8FBCE8",
  3: "#B5AA9B",
  4: "#FAD264",
  5: "#F7914F"
};

// Behind a day's number. The theme's `onMoodDab` colour has a contrast of at least 4.5:1 on each.
export const MOOD_DAB_COLORS = {
  1: "#ABB0DE",
  2: "#BCD6EE",
  3: "#E6DED2",
  4: "#F8DC8E",
  5: "#F6B58B"
};
export const DARK_MOOD_DAB_COLORS = {
  1: "#868BCB",
  2: "#82A6C9",
  3: "#9E9588",
  4: "#D6B96A",
  5: "#D68F62"
};
