// The app that writes each import format. The format "csv" has none.
export const APP_NAMES = {
  "daylio-csv": "Daylio",
  "daylio-backup": "Daylio",
  "day-one": "Day One",
  journey: "Journey",
  pixy: "Pixy",
  pixels: "Pixels",
  joodle: "Joodle",
  "pencilday-backup": "Pencilday",
  "pencilday-csv": "Pencilday"
};
