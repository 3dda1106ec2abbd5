import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { PropsWithChildren, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { AppProviders } from "@/AppProviders";
import { FONT_FILES } from "@/constants/fonts";
import type { Device } from "@/device/device";

void SplashScreen.preventAutoHideAsync();

const routes = require.context("./app");

/** The whole app on a given device. Children are mounted beside the routes, inside the stores. */
export function Root({ device, children }: PropsWithChildren<{ device: Device }>): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  return (
    <AppProviders device={device}>
      {(fontsLoaded || fontError) && (
        <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
          <ExpoRoot context={routes} />
        </GestureHandlerRootView>
      )}
      {children}
    </AppProviders>
  );
}
