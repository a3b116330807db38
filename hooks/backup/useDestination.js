import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "../../contexts/ServicesContext";
import { createCloudFile } from "../../storage/backup/cloudFile";

const DESTINATION_KEY = ["backupDestination"];

/** Returns the backup store's `{ name, isOnDevice }`, or null while it is not connected. */
export function useDestination() {
  const { backupStore } = useServices();
  return (
    useQuery({ queryKey: DESTINATION_KEY, queryFn: () => backupStore.getDestination() }).data ??
    null
  );
}

/**
 * Returns `connectStore({ choosesAgain })`, which resolves to "connected", "cancelled" or
 * "unavailable". On Android it asks for a directory if there is none or `choosesAgain` is set.
 */
export function useStoreConnection() {
  const { backupStore } = useServices();
  const queryClient = useQueryClient();

  async function connectStore({ choosesAgain }) {
    if (!choosesAgain && (await createCloudFile(backupStore).isConnected())) return "connected";
    const result = await backupStore.connect();
    queryClient.invalidateQueries({ queryKey: DESTINATION_KEY });
    return result;
  }
  return (options = {}) => connectStore(options).catch(() => "unavailable");
}
