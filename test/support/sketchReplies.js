import { FAKE_SVG_PATH } from "../../dev/standIns/sketchService";
import { settleApp } from "./appDriver";
import { createTestServices } from "./testServices";

/** Returns services whose sketch request stays open until `services.sendReply()`. */
export function createDelayedServices() {
  const services = createTestServices();
  const reply = new Promise((resolve) => {
    services.sendReply = () => {
      resolve({ word: "seagull", svgPath: FAKE_SVG_PATH });
      return settleApp();
    };
  });
  services.sketchService.requestSketch.mockReturnValue(reply);
  return services;
}

export function createServicesWithReply(reply) {
  const services = createTestServices();
  services.sketchService.requestSketch.mockResolvedValue(reply);
  return services;
}
