// One hook for each function in storage/diary/queries.js. refreshQueries.js keeps them current.
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useDiaryStore } from "../../contexts/StorageContext";
import {
  queryAllEntries,
  queryDay,
  queryMemories,
  queryMonth,
  queryNearbyDates,
  queryRecentSketchIds,
  querySketch,
  queryYear
} from "../../storage/diary/queries";
import {
  ALL_ENTRIES_KEY,
  getDayKey,
  getMemoriesKey,
  getMonthKey,
  getNearbyDatesKey,
  getRecentSketchesKey,
  getSketchKey,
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

export function useSketchQuery(sketchId) {
  const diary = useDiaryStore();
  return useQuery({
    queryKey: getSketchKey(sketchId),
    queryFn: () => querySketch(diary, sketchId)
  });
}

export function useAllEntriesQuery() {
  const diary = useDiaryStore();
  return useQuery({ queryKey: ALL_ENTRIES_KEY, queryFn: () => queryAllEntries(diary) });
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

export function useRecentSketchIdsQuery(limit) {
  const diary = useDiaryStore();
  return useQuery({
    queryKey: getRecentSketchesKey(limit),
    queryFn: () => queryRecentSketchIds(diary, limit)
  });
}
