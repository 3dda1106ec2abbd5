import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useMemo } from "react";

import { useIsDark, usePalette } from "@/components/theme";
import { ToastHost } from "@/components/ToastHost";

import { useRenderGate } from "../hooks/use-render-gate";

export function RootStack(): ReactNode {
  const transitionListeners = useRenderGate();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const { page } = usePalette();
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background: page } }),
    [base, page],
  );
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }} screenListeners={transitionListeners}>
        <Stack.Screen name="(tabs)" />
        {/* Not a native modal, which would cover the toasts. */}
        <Stack.Screen
          name="editor"
          options={{
            animation: "slide_from_bottom",
            animationDuration: 250,
            // On iOS 26, any drag to the right would go back, such as one that misses the slider.
            fullScreenGestureEnabled: false,
          }}
        />
        <Stack.Screen name="photo/[id]" />
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
