import AppFrame from "../components/Root/AppFrame";
import DiaryLoader from "../components/Root/DiaryLoader";
import LanguageProvider from "../components/Root/LanguageProvider";
import RenderErrorScreen from "../components/Root/RenderErrorScreen";

// Puts Month under a screen that a deep link opens.
export const unstable_settings = { anchor: "index" };

export function ErrorBoundary({ retry }) {
  return (
    <AppFrame>
      <RenderErrorScreen onRetry={retry} />
    </AppFrame>
  );
}

export default function RootLayout() {
  return (
    <AppFrame>
      <LanguageProvider>
        <DiaryLoader />
      </LanguageProvider>
    </AppFrame>
  );
}
