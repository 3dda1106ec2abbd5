import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Spinner } from "@/components/Spinner";
import { themedStyles, usePalette } from "@/components/theme";
import { Touchable } from "@/components/Touchable";
import type { Task } from "@/components/use-task";
import { RADIUS, SPACE } from "@/constants/metrics";
import { Thumbnail } from "@/features/records/components/Thumbnail";
import { useArchiveState } from "@/features/records/hooks/use-archive-state";
import { usePrefs } from "@/features/records/hooks/use-prefs";
import type { CoordFormat } from "@/lib/geo";

const SHUTTER = 84;
const SIDE_BUTTON = 56;
const NEXT_FORMAT: Record<CoordFormat, CoordFormat> = { DD: "DMS", DMS: "MGRS", MGRS: "DD" };

export const CONTROLS_HEIGHT = SHUTTER + 2 * SPACE.sm;

export function CaptureControls({
  shutter,
  disabled,
}: {
  shutter: Task;
  disabled: boolean;
}): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const lastPhoto = useArchiveState((state) => state.records[0]);
  const { prefs, restyle } = usePrefs();
  const format = prefs.stamp.coordFormat;
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {lastPhoto && (
          <Touchable
            aria-label="Last photo"
            feedback="dim"
            onPress={() => router.navigate(`/photo/${lastPhoto.id}`)}
          >
            <Thumbnail record={lastPhoto} />
          </Touchable>
        )}
      </View>
      <Touchable
        aria-label="Take photo"
        feedback="dim"
        cue="shutter"
        disabled={disabled}
        style={styles.ring}
        onPress={shutter.run}
      >
        <View style={styles.disc}>{shutter.busy && <Spinner color={palette.page} />}</View>
      </Touchable>
      <Touchable
        aria-label={`Coordinate format ${format}`}
        style={[styles.side, styles.format]}
        onPress={() => restyle({ coordFormat: NEXT_FORMAT[format] })}
      >
        <AppText variant="section" maxFontSizeMultiplier={1.2}>
          {format}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((palette) => {
  const round = {
    borderRadius: RADIUS.pill,
    alignItems: "center",
    justifyContent: "center",
  } as const;
  return {
    row: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
      paddingHorizontal: SPACE.xxl,
    },
    side: { width: SIDE_BUTTON, height: SIDE_BUTTON },
    format: { ...round, backgroundColor: palette.control },
    ring: {
      ...round,
      width: SHUTTER,
      height: SHUTTER,
      borderWidth: 4,
      borderColor: palette.accentGraphic,
    },
    disc: { ...round, width: SHUTTER - 18, height: SHUTTER - 18, backgroundColor: palette.text },
  };
});
