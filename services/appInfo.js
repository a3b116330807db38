import Constants from "expo-constants";

export const appInfo = {
  version: Constants.expoConfig.version,
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL
};
