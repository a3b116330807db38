import { useQuery } from "@tanstack/react-query";
import { useId } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useDiaryStore } from "../../contexts/StorageContext";
import { loadEditorSessions } from "../../storage/diary/editorSession";
import { getToday } from "../../utils/dates/localTime";

/** Loads what the editor starts with. Each editor reads it once and shares it with no other. */
export default function useEditorSessionsQuery(routeParams) {
  const { clock } = useServices();
  const diary = useDiaryStore();
  const editorId = useId();
  return useQuery({
    queryKey: ["editorSessions", editorId, routeParams],
    queryFn: () => loadEditorSessions(diary, routeParams, getToday(clock)),
    gcTime: 0
  });
}
