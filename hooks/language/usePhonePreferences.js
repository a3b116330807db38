import { useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import useAppStateChange from "../common/useAppStateChange";

/** Returns the phone's language and regional formats, which can change while the app is away. */
export default function usePhonePreferences() {
  const { locale } = useServices();
  const [preferences, setPreferences] = useState(() => locale.getPreferences());
  useAppStateChange((appState) => {
    if (appState === "active") setPreferences(locale.getPreferences());
  });
  const { languageTag, ...formats } = preferences;
  const [language, region] = languageTag.split("-");
  return { language, region, ...formats };
}
