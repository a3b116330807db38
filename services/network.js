import NetInfo from "@react-native-community/netinfo";

export function createNetwork() {
  // Without this, NetInfo on iOS requests a Google host every 60 seconds.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener(isOnline)` with the current state and each change. Unknown counts as online. */
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
  };
}
