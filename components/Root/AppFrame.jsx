import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FontScaleProvider } from "../../contexts/FontScaleContext";
import { ThemeProvider, useColors } from "../../contexts/ThemeContext";

function Paper({ children }) {
  const { background } = useColors();

  // The native window shows behind the keyboard and during screen transitions.
  useEffect(() => {
    setBackgroundColorAsync(background);
  }, [background]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <StatusBar style="auto" />
      {children}
    </GestureHandlerRootView>
  );
}

export default function AppFrame({ children }) {
  return (
    <ThemeProvider>
      <FontScaleProvider>
        <Paper>{children}</Paper>
      </FontScaleProvider>
    </ThemeProvider>
  );
}
