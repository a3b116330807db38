import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

const CANCEL_ERRORS = ["user_cancel", "system_cancel", "app_cancel"];

export const authenticator = {
  /** @returns {Promise<"biometric" | "passcode" | "none">} */
  async getCapability() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return "none";
    return level === SecurityLevel.SECRET ? "passcode" : "biometric";
  },

  /**
   * Prompts for biometrics, with the device passcode as the fallback. Never rejects.
   * @returns {Promise<"success" | "cancelled" | "failed">}
   */
  async authenticate({ promptMessage }) {
    try {
      const { success, error } = await authenticateAsync({
        promptMessage,
        // Most face unlock on Android is class 2, which "strong" excludes.
        biometricsSecurityLevel: "weak",
        requireConfirmation: false
      });
      if (success) return "success";
      return CANCEL_ERRORS.includes(error) ? "cancelled" : "failed";
    } catch {
      return "failed";
    }
  }
};
