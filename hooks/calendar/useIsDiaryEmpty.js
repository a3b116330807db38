import { useStoredState } from "../../contexts/StorageContext";

export default function useIsDiaryEmpty() {
  return useStoredState((state) => state.months.length === 0);
}
