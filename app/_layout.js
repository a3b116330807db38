import { Caveat_600SemiBold } from "@expo-google-fonts/caveat/600SemiBold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import Feather from "@expo/vector-icons/Feather";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import MessageView from "../components/common/MessageView";
import ReadErrorView from "../components/common/ReadErrorView";
import Screen from "../components/common/Screen";
import AppFrame from "../components/Root/AppFrame";
import LockGate from "../components/Root/LockGate";
import { CalendarProvider } from "../contexts/CalendarContext";
import { StorageContext } from "../contexts/StorageContext";
import useOpenedDiary from "../hooks/diary/useOpenedDiary";

const FONT_SOURCES = { Caveat_600SemiBold, Inter_400Regular, Inter_600SemiBold, ...Feather.font };

SplashScreen.preventAutoHideAsync();

// Puts Month under a screen that a deep link opens.
export const unstable_settings = { anchor: "index" };

export function ErrorBoundary({ retry }) {
  return (
    <AppFrame>
      <Screen>
        <MessageView
          slug="confused"
          title="Something slipped"
          message="This page couldn't be shown. Your saved days are safe."
          actionLabel="Try again"
          onAction={retry}
        />
      </Screen>
    </AppFrame>
  );
}

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { data: openedDiary, error: storageError, retry } = useOpenedDiary();
  const isReady = Boolean((areFontsLoaded || fontError) && (openedDiary || storageError));

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  return (
    <AppFrame>
      {isReady && storageError && (
        <Screen>
          <ReadErrorView onRetry={retry} />
        </Screen>
      )}
      {isReady && openedDiary && (
        <StorageContext value={openedDiary}>
          <CalendarProvider>
            <LockGate />
          </CalendarProvider>
        </StorageContext>
      )}
    </AppFrame>
  );
}
