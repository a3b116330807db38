// Every key starts with DIARY_KEY. A constant is the prefix of the keys of one resource.
export const DIARY_KEY = ["diary"];
export const ALL_ENTRIES_KEY = [...DIARY_KEY, "allEntries"];
export const DAMAGED_MONTHS_KEY = [...DIARY_KEY, "damagedMonths"];
export const MEMORIES_KEY = [...DIARY_KEY, "memories"];
export const NAMED_SKETCHES_KEY = [...DIARY_KEY, "namedSketches"];
export const NEARBY_DATES_KEY = [...DIARY_KEY, "nearbyDates"];
export const NOTES_KEY = [...DIARY_KEY, "notes"];
export const OWN_SKETCHES_KEY = [...DIARY_KEY, "ownSketches"];
export const RECENT_ENTRIES_KEY = [...DIARY_KEY, "recentEntries"];
export const RECOVERY_OFFER_KEY = [...DIARY_KEY, "recoveryOffer"];

export const getDayKey = (date) => [...DIARY_KEY, "day", date];
export const getMonthKey = (month) => [...DIARY_KEY, "month", month];
export const getYearKey = (year) => [...DIARY_KEY, "year", Number(year)];
export const getSketchKey = (sketchId) => [...DIARY_KEY, "sketch", sketchId];
export const getThumbnailKey = (sketchId) => [...getSketchKey(sketchId), "thumbnail"];
export const getMemoriesKey = (today, limit) => [...MEMORIES_KEY, { today, limit }];
export const getNearbyDatesKey = (month) => [...NEARBY_DATES_KEY, month];
export const getRecentEntriesKey = (limit) => [...RECENT_ENTRIES_KEY, limit];
