import { Platform } from "react-native";

/**
 * Returns the scenario names in EXPO_PUBLIC_SCENARIOS and, in a browser, in the `scenarios` query
 * parameter. Both are comma-separated. docs/testing.md lists the names.
 */
export function readScenarios() {
  const queryValue =
    Platform.OS === "web" ? new URLSearchParams(window.location.search).get("scenarios") : "";
  return new Set(`${process.env.EXPO_PUBLIC_SCENARIOS ?? ""},${queryValue ?? ""}`.split(","));
}
