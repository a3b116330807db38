// The hooks for the functions in storage/diary/queries.js. refreshQueries.js keeps them current.
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useDiaryStore } from "../../contexts/StorageContext";
import {
  queryAllEntries,
  queryDamagedMonths,
  queryDay,
  queryMemories,
  queryMonth,
  queryNearbyDates,
  queryOwnSketches,
  queryRecentEntries,
  queryThumbnail,
  queryYear
} from "../../storage/diary/queries";
import {
  ALL_ENTRIES_KEY,
  DAMAGED_MONTHS_KEY,
  NAMED_SKETCHES_KEY,
  OWN_SKETCHES_KEY,
  getDayKey,
  getMemoriesKey,
  getMonthKey,
  getNearbyDatesKey,
  getRecentEntriesKey,
  getThumbnailKey,
  getYearKey
} from "./queryKeys";

export function getMonthQueryOptions(diary, month) {
  return { queryKey: getMonthKey(month), queryFn: () => queryMonth(diary, month) };
}

export function useMonthQuery(month) {
  return useQuery(getMonthQueryOptions(useDiaryStore(), month));
}

export function useDayQuery(date) {
  const diary = useDiaryStore();
  return useQuery({ queryKey: getDayKey(date), queryFn: () => queryDay(diary, date) });
}

export function useYearQuery(year) {
  const diary = useDiaryStore();
  return useQuery({ queryKey: getYearKey(year), queryFn: () => queryYear(diary, year) });
}

export function useThumbnailQuery({ sketchId, date }) {
  const diary = useDiaryStore();
  return useQuery({
    // Every date of a sketch has the same thumbnail.
    queryKey: getThumbnailKey(sketchId),
    queryFn: () => queryThumbnail(diary, { sketchId, date })
  });
}

export function useAllEntriesQuery() {
  const diary = useDiaryStore();
  return useQuery({ queryKey: ALL_ENTRIES_KEY, queryFn: () => queryAllEntries(diary) });
}

export function useDamagedMonthsQuery() {
  const diary = useDiaryStore();
  return useQuery({ queryKey: DAMAGED_MONTHS_KEY, queryFn: () => queryDamagedMonths(diary) });
}

export function useMemoriesQuery(today, limit) {
  const diary = useDiaryStore();
  return useQuery({
    queryKey: getMemoriesKey(today, limit),
    queryFn: () => queryMemories(diary, today, limit),
    placeholderData: keepPreviousData
  });
}

export function useNearbyDatesQuery(month) {
  const diary = useDiaryStore();
  return useQuery({
    queryKey: getNearbyDatesKey(month),
    queryFn: () => queryNearbyDates(diary, month),
    // The day pager stays mounted when it crosses into another month.
    placeholderData: keepPreviousData
  });
}

export function getRecentEntriesQueryOptions(diary, limit) {
  return { queryKey: getRecentEntriesKey(limit), queryFn: () => queryRecentEntries(diary, limit) };
}

export function useRecentEntriesQuery(limit) {
  return useQuery(getRecentEntriesQueryOptions(useDiaryStore(), limit));
}

/** Reads every month, so `enabled` should be false until the whole list is needed. */
export function useOwnSketchesQuery({ enabled = true } = {}) {
  const diary = useDiaryStore();
  return useQuery({ queryKey: OWN_SKETCHES_KEY, queryFn: () => queryOwnSketches(diary), enabled });
}

export function useNamedSketchesQuery({ enabled = true } = {}) {
  const diary = useDiaryStore();
  return useQuery({ queryKey: NAMED_SKETCHES_KEY, queryFn: diary.readSketchNames, enabled });
}
