/** Marks skin and white things. The app leaves it as paper in light mode and shades it in dark. */
export const WHITE = "white";

/** The values of a fill's `color`. The app maps each name to a color of its current theme. */
export const PENCIL_NAMES = [
  "red",
  "orange",
  "yellow",
  "green",
  "teal",
  "blue",
  "violet",
  "pink",
  "brown",
  "gray",
  WHITE
];
