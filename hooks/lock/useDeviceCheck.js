import { useServices } from "../../contexts/ServicesContext";

/**
 * Returns `checkDevice(promptMessage)`, which resolves to whether the face or passcode check passed.
 * A phone without a passcode always passes.
 */
export default function useDeviceCheck() {
  const { authenticator } = useServices();
  return async (promptMessage) =>
    (await authenticator.getCapability()) === "none" ||
    (await authenticator.authenticate({ promptMessage })) === "success";
}
