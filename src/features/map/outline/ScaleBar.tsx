import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { themedStyles } from "@/components/theme";
import { SPACE } from "@/constants/metrics";
import { useArchiveState } from "@/features/records/hooks/use-archive-state";

import { computeScaleBar } from "../lib/scale-bar";
import type { Viewport } from "../lib/viewport";

export function ScaleBar({ view, above }: { view: Viewport; above: number }): ReactNode {
  const styles = useStyles();
  const unit = useArchiveState((state) => state.prefs.stamp.altitudeUnit);
  const { label, width } = computeScaleBar(view, unit);
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale: ${label}`}
      style={[styles.scale, { bottom: Math.max(SPACE.xxl, above) }]}
    >
      <AppText variant="tag" tone="secondary">
        {label}
      </AppText>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  scale: { position: "absolute", left: SPACE.md, alignItems: "center", pointerEvents: "none" },
  bar: {
    height: 8,
    marginTop: -4,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: palette.secondary,
  },
}));
