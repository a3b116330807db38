import Constants from "expo-constants";
import { Platform } from "react-native";
import { createSketchService } from "../services/sketchService";
import { createBrowserServices } from "./createBrowserServices";
import { readScenarios } from "./scenarios";
import { createDamagedServices } from "./standIns/damageScenarios";
import { createScenarioStore } from "./standIns/scenarioStore";
import { createFakeSketchService } from "./standIns/sketchService";

const DEFAULT_SERVER_PORT = 3000;

function createPhoneServices() {
  // Required here because Notifee and iCloud throw when they are imported in a browser.
  require("../services/notifications").registerNotificationHandler();
  return require("../services/createDeviceServices").createDeviceServices();
}

/** The local server runs on the host that serves the bundle. */
function getSketchApiUrl() {
  const hostname = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
  const port = process.env.EXPO_PUBLIC_SERVER_PORT ?? DEFAULT_SERVER_PORT;
  return process.env.EXPO_PUBLIC_SKETCH_API_URL ?? `http://${hostname}:${port}`;
}

export function createDevServices() {
  const scenarios = readScenarios();
  const services = Platform.OS === "web" ? createBrowserServices(scenarios) : createPhoneServices();
  return {
    ...services,
    keyValueStore: createScenarioStore(services, scenarios),
    ...createDamagedServices(services, scenarios),
    sketchService: scenarios.has("fake-sketch-service")
      ? createFakeSketchService()
      : createSketchService(getSketchApiUrl())
  };
}
