import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { launchApp, pressControl } from "../support/appDriver";

test("About shows the version, what is sent and the art credits", async () => {
  await launchApp({ url: "/settings/about" });
  expect(screen.getByText("Version 1.2.3")).toBeOnTheScreen();
  expect(screen.getByText("Only one word is ever sent")).toBeOnTheScreen();
  expect(screen.getByText(/OpenMoji \(CC BY-SA 4.0/)).toBeOnTheScreen();
});

test("About opens the configured privacy policy", async () => {
  const { appInfo, webBrowser } = await launchApp({ url: "/settings/about" });
  await pressControl("Privacy policy");
  expect(webBrowser.open).toHaveBeenCalledWith(appInfo.privacyPolicyUrl);
});

test("About names Android only on Android", async () => {
  await launchApp({ url: "/settings/about" });
  expect(screen.queryAllByText(/Android/)).toHaveLength(Platform.OS === "android" ? 1 : 0);
});
