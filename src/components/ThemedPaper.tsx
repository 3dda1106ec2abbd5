import type { PropsWithChildren, ReactNode } from "react";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  PaperProvider,
} from "react-native-paper";

import { DARK, LIGHT, type Palette } from "@/constants/palette";

import { Icon, type IconName } from "./Icon";
import { useIsDark } from "./theme";

function restyle(base: MD3Theme, palette: Palette): MD3Theme {
  return {
    ...base,
    // Each weight of Inter is a family of its own, so none may be emboldened again.
    fonts: configureFonts({ config: { fontFamily: "Inter-Medium", fontWeight: "normal" } }),
    colors: {
      ...base.colors,
      primary: palette.accentFill,
      onPrimary: palette.onAccent,
      background: palette.page,
      surface: palette.raised,
      onSurface: palette.text,
      inverseSurface: palette.text,
      inverseOnSurface: palette.page,
      surfaceDisabled: palette.control,
      onSurfaceDisabled: palette.tertiary,
      outlineVariant: palette.border,
    },
  };
}

const THEMES = { light: restyle(MD3LightTheme, LIGHT), dark: restyle(MD3DarkTheme, DARK) };

const SETTINGS = {
  icon: ({ name, color }: { name: string; color?: string }): ReactNode => (
    <Icon name={name as IconName} color={color} size={20} />
  ),
};

export function ThemedPaper({ children }: PropsWithChildren): ReactNode {
  return (
    <PaperProvider theme={useIsDark() ? THEMES.dark : THEMES.light} settings={SETTINGS}>
      {children}
    </PaperProvider>
  );
}
