import { StyleSheet, useColorScheme } from "react-native";

import { DARK, LIGHT, type Palette } from "@/constants/palette";

export function useIsDark(): boolean {
  return useColorScheme() === "dark";
}

export function usePalette(): Palette {
  return useIsDark() ? DARK : LIGHT;
}

/** Builds a style sheet for each palette, and returns the hook that picks the current one. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): () => T {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles() {
    return useIsDark() ? dark : light;
  };
}
