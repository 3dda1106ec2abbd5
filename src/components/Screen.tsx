import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "./theme";

/** A page that stays clear of the status bar. The bottom inset is left to what stands there. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return <View style={[{ flex: 1, backgroundColor: usePalette().page }, insets]}>{children}</View>;
}
