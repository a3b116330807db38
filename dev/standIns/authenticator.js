/** Set `capability` and `result` to choose what the device reports. */
export function createFakeAuthenticator() {
  const authenticator = {
    capability: "biometric",
    result: "success",
    getCapability: async () => authenticator.capability,
    authenticate: async () =>
      authenticator.capability === "none" ? "failed" : authenticator.result
  };
  return authenticator;
}
