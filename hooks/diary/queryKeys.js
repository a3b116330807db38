// Every key starts with DIARY_KEY. A constant is the prefix of the keys of one resource.
export const DIARY_KEY = ["diary"];
export const ALL_ENTRIES_KEY = [...DIARY_KEY, "allEntries"];
export const MEMORIES_KEY = [...DIARY_KEY, "memories"];
export const NEARBY_DATES_KEY = [...DIARY_KEY, "nearbyDates"];
export const RECENT_SKETCHES_KEY = [...DIARY_KEY, "recentSketches"];

export const getDayKey = (date) => [...DIARY_KEY, "day", date];
export const getMonthKey = (month) => [...DIARY_KEY, "month", month];
export const getYearKey = (year) => [...DIARY_KEY, "year", Number(year)];
export const getSketchKey = (sketchId) => [...DIARY_KEY, "sketch", sketchId];
export const getMemoriesKey = (today, limit) => [...MEMORIES_KEY, today, limit];
export const getNearbyDatesKey = (month) => [...NEARBY_DATES_KEY, month];
export const getRecentSketchesKey = (limit) => [...RECENT_SKETCHES_KEY, limit];
