import { Linking } from "react-native";

export const systemSettings = { open: () => Linking.openSettings() };
