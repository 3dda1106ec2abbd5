import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { usePalette } from "@/components/theme";
import { RADIUS, SPACE } from "@/constants/metrics";
import type { Tone } from "@/constants/palette";
import type { FixStatus } from "@/features/fix/lib/fix-status";

const LOOKS: Record<
  FixStatus["grade"],
  { icon: IconName; tone: Tone; ground: Tone; word?: string }
> = {
  good: { icon: "locate-fixed", tone: "good", ground: "goodTint" },
  fair: { icon: "locate", tone: "warning", ground: "warningTint", word: "Fair" },
  poor: { icon: "triangle-alert", tone: "accent", ground: "accentTint", word: "Poor" },
  acquiring: { icon: "locate", tone: "secondary", ground: "control" },
  none: { icon: "locate-off", tone: "accent", ground: "accentTint" },
};

export function FixChip({ status }: { status: FixStatus }): ReactNode {
  const { icon, tone, ground, word } = LOOKS[status.grade];
  return (
    <View accessible style={[styles.chip, { backgroundColor: usePalette()[ground] }]}>
      <Icon name={icon} size={18} tone={tone} />
      <View style={styles.words}>
        <AppText variant="strong" tone={tone} tabular>
          {status.label}
        </AppText>
        {word && <AppText tone={tone}>{word}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: 9,
    borderRadius: RADIUS.pill,
  },
  words: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
  },
});
