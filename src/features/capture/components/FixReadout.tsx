import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RADIUS, SPACE } from "@/constants/metrics";
import { DARK, PHOTO_SCRIM } from "@/constants/palette";
import { fixCaveat, type FrozenFix, isLocated } from "@/features/fix/lib/frozen-fix";
import type { StampSettings } from "@/features/stamp/lib/settings";
import { formatDecimal, formatPosition, MGRS_UNAVAILABLE } from "@/lib/geo";
import { formatAltitude } from "@/lib/units";

/** What the shutter would freeze now. */
export function FixReadout({
  fix,
  settings,
}: {
  fix: FrozenFix;
  settings: StampSettings;
}): ReactNode {
  const caveat = fixCaveat(fix);
  const gridLeads = settings.coordFormat === "MGRS" && fix.mgrs !== null;
  return (
    <View accessible style={styles.plate}>
      {caveat && (
        <Line variant="strong" style={styles.caveat}>
          {caveat}
        </Line>
      )}
      {isLocated(fix) ? (
        <>
          <Line variant="heading">{formatPosition(fix, settings.coordFormat)}</Line>
          <View style={styles.details}>
            <Line variant="supporting">
              {gridLeads ? formatDecimal(fix) : (fix.mgrs ?? MGRS_UNAVAILABLE)}
            </Line>
            <Line variant="supporting">
              {`GPS altitude ${formatAltitude(fix.altitudeM, settings.altitudeUnit)}`}
            </Line>
          </View>
        </>
      ) : (
        <Line variant="supporting">You can still take a photo. It will carry no position.</Line>
      )}
    </View>
  );
}

// Any larger, and the readout would hide the picture that the user is framing.
function Line(props: ComponentProps<typeof AppText>): ReactNode {
  return <AppText tabular maxFontSizeMultiplier={1.3} style={styles.text} {...props} />;
}

const styles = StyleSheet.create({
  plate: {
    gap: 2,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm + 1,
    borderRadius: RADIUS.notice,
    backgroundColor: PHOTO_SCRIM,
  },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.md,
  },
  caveat: { color: DARK.warning },
  text: { color: DARK.text },
});
