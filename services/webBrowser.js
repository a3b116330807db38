import { Linking } from "react-native";

export const webBrowser = { open: (url) => Linking.openURL(url) };
