import type { ReactNode } from "react";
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
        <AppText variant="strong" style={styles.caveat}>
          {caveat}
        </AppText>
      )}
      {isLocated(fix) ? (
        <>
          <AppText variant="heading" tabular style={styles.text}>
            {formatPosition(fix, settings.coordFormat)}
          </AppText>
          <View style={styles.details}>
            <AppText variant="supporting" tabular style={styles.text}>
              {gridLeads ? formatDecimal(fix) : (fix.mgrs ?? MGRS_UNAVAILABLE)}
            </AppText>
            <AppText variant="supporting" tabular style={styles.text}>
              {`GPS altitude ${formatAltitude(fix.altitudeM, settings.altitudeUnit)}`}
            </AppText>
          </View>
        </>
      ) : (
        <AppText variant="supporting" style={styles.text}>
          You can still take a photo. It will carry no position.
        </AppText>
      )}
    </View>
  );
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
