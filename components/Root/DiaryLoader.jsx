import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { StorageContext } from "../../contexts/StorageContext";
import useAppFonts from "../../hooks/common/useAppFonts";
import useOpenedDiary from "../../hooks/diary/useOpenedDiary";
import ReadErrorView from "../common/ReadErrorView";
import Screen from "../common/Screen";
import BackgroundTasks from "./BackgroundTasks";
import CalendarProvider from "./CalendarProvider";
import { StoredLanguageProvider } from "./LanguageProvider";
import LockGate from "./LockGate";

SplashScreen.preventAutoHideAsync();

/** Opens the diary and loads the fonts behind the splash screen, then shows the app. */
export default function DiaryLoader() {
  const areFontsReady = useAppFonts();
  const { data: openedDiary, error, refetch } = useOpenedDiary();
  const isReady = areFontsReady && Boolean(openedDiary || error);

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  if (error) {
    return (
      <Screen>
        <ReadErrorView onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <StorageContext value={openedDiary}>
      <StoredLanguageProvider>
        <CalendarProvider>
          <BackgroundTasks />
          <LockGate />
        </CalendarProvider>
      </StoredLanguageProvider>
    </StorageContext>
  );
}
