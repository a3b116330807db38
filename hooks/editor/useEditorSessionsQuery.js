import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useId } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useDiaryStore } from "../../contexts/StorageContext";
import { loadEditorSessions } from "../../storage/diary/editorSession";
import { getToday } from "../../utils/dates/localTime";
import { getRecentEntriesQueryOptions } from "../diary/diaryQueries";
import { RECENT_ENTRY_COUNT } from "./useRecentEntries";

/** Loads what the editor starts with. Each editor reads it once and shares it with no other. */
export default function useEditorSessionsQuery(routeParams) {
  const { clock } = useServices();
  const diary = useDiaryStore();
  const queryClient = useQueryClient();
  const editorId = useId();

  async function loadSessions() {
    // Without them, the library would mount a screen of tiles that Recent then displaces.
    await queryClient.prefetchQuery(getRecentEntriesQueryOptions(diary, RECENT_ENTRY_COUNT));
    return loadEditorSessions(diary, routeParams, getToday(clock));
  }

  return useQuery({
    queryKey: ["editorSessions", editorId, routeParams],
    queryFn: loadSessions,
    gcTime: 0
  });
}
