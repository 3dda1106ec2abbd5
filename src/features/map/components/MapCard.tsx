import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { themedStyles } from "@/components/theme";
import { RADIUS } from "@/constants/metrics";

export function MapCard({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().card}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexShrink: 1,
    overflow: "hidden",
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.raised,
  },
}));
