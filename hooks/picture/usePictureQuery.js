import { useQuery } from "@tanstack/react-query";
import { useDiaryStore } from "../../contexts/StorageContext";
import { queryPicture } from "../../storage/picture/queryPicture";
import { DIARY_KEY } from "../diary/queryKeys";

export default function usePictureQuery(period) {
  const diary = useDiaryStore();
  return useQuery({
    queryKey: [...DIARY_KEY, "picture", period],
    queryFn: () => queryPicture(diary, period),
    // A save does not refresh this query, so its result must not outlive the screen.
    gcTime: 0
  });
}
