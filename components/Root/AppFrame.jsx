import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FontScaleProvider } from "../../contexts/FontScaleContext";
import { PickedFileProvider } from "../../contexts/PickedFileContext";
import { ThemeProvider, useColors } from "../../contexts/ThemeContext";
import { createQueryClient } from "../../hooks/common/createQueryClient";

function RootBackground({ children }) {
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
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider>
        <FontScaleProvider>
          <PickedFileProvider>
            <RootBackground>{children}</RootBackground>
          </PickedFileProvider>
        </FontScaleProvider>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
