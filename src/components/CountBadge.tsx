import type { ReactNode } from "react";
import { View } from "react-native";

import { RADIUS } from "@/constants/metrics";

import { AppText } from "./AppText";
import { themedStyles } from "./theme";

/** How many photos a pin stands for. It keeps its size, since pins are spaced for it. */
export function CountBadge({ count, size = 26 }: { count: number; size?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { minWidth: size, height: size }]}>
      <AppText variant="section" tone="onAccent" allowFontScaling={false}>
        {count < 1000 ? count : `${Math.floor(count / 100) / 10}k`}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 5,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: palette.onAccent,
    backgroundColor: palette.accentFill,
  },
}));
