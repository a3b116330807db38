import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { SketchStyleProvider } from "../../contexts/SketchStyleContext";
import { StorageContext } from "../../contexts/StorageContext";
import useAppFonts from "../../hooks/common/useAppFonts";
import useOpenedDiary from "../../hooks/diary/useOpenedDiary";
import MigrationScreen from "../Recovery/MigrationScreen";
import OpenErrorScreen from "../Recovery/OpenErrorScreen";
import BackgroundTasks from "./BackgroundTasks";
import CalendarProvider from "./CalendarProvider";
import { StoredLanguageProvider } from "./LanguageProvider";
import LockGate from "./LockGate";

SplashScreen.preventAutoHideAsync();

/** Opens the diary and loads the fonts behind the splash screen, then shows the app. */
export default function DiaryLoader() {
  const areFontsReady = useAppFonts();
  const { openedDiary, error, isRetry, migrationPercent, reopenDiary } = useOpenedDiary();
  const isReady = areFontsReady && Boolean(openedDiary || error || migrationPercent !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  if (error) return <OpenErrorScreen error={error} isRetry={isRetry} reopenDiary={reopenDiary} />;
  if (!openedDiary) return <MigrationScreen percent={migrationPercent} />;
  return (
    <StorageContext value={openedDiary}>
      <StoredLanguageProvider>
        <CalendarProvider>
          <BackgroundTasks />
          <SketchStyleProvider>
            <LockGate />
          </SketchStyleProvider>
        </CalendarProvider>
      </StoredLanguageProvider>
    </StorageContext>
  );
}
