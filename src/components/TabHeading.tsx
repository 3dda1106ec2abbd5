import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/metrics";

import { AppText } from "./AppText";

export function TabHeading({ title, aside }: { title: string; aside?: string }): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      {aside && (
        <AppText variant="label" tone="secondary" accessibilityLiveRegion="polite">
          {aside}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
  },
});
