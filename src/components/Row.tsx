import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/metrics";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface Props extends PropsWithChildren {
  label: string;
  icon?: IconName;
}

/** A label with its value or control. Under large text, the control drops to a line of its own. */
export function Row({ label, icon, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View style={[styles.side, styles.name]}>
        {icon && <Icon name={icon} size={18} tone="secondary" />}
        <AppText variant="strong" style={styles.label}>
          {label}
        </AppText>
      </View>
      <View style={styles.side}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: 2,
  },
  side: {
    minHeight: 48,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
  },
  name: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
