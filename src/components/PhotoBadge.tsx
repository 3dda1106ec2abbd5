import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/metrics";
import { DARK, PHOTO_SCRIM, type Tone } from "@/constants/palette";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";

export interface Badge {
  label: string;
  icon: IconName | "spinner";
  tone: Tone;
}

/** A status that lies over a photo. */
export function PhotoBadge({ label, icon, tone }: Badge): ReactNode {
  const color = DARK[tone];
  return (
    <View style={styles.badge}>
      {icon === "spinner" ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} size={14} color={color} />
      )}
      <AppText variant="tag" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 5,
    borderRadius: RADIUS.card,
    backgroundColor: PHOTO_SCRIM,
  },
  label: { flexShrink: 1 },
});
