import Constants from "expo-constants";

export const appInfo = { version: Constants.expoConfig.version };
