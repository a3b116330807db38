import { useMemo } from "react";
import { useDiaryStore, useStoredState } from "../../contexts/StorageContext";
import useAsyncValue from "./useAsyncValue";

/**
 * Runs `query(diary, firstArgument, secondArgument)` from storage/diary/queries.js, and again whenever
 * the entries change. Returns `{ data, error, retry }`.
 */
export default function useDiaryQuery(query, firstArgument, secondArgument) {
  const diary = useDiaryStore();
  const revision = useStoredState((state) => state.revision);
  const request = useMemo(
    () => ({ revision, load: () => query(diary, firstArgument, secondArgument) }),
    [query, diary, firstArgument, secondArgument, revision]
  );
  return useAsyncValue(request.load);
}
