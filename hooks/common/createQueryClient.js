import { QueryClient } from "@tanstack/react-query";

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A result stays valid until a change of the diary invalidates it.
        staleTime: Infinity,
        // The screens offer "Try again".
        retry: false,
        // The default mode pauses local reads while the phone is offline.
        networkMode: "always",
        // Structural sharing would compare every point of every stroke.
        structuralSharing: false
      }
    }
  });
}
