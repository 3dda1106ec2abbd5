import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { themedStyles } from "@/components/theme";
import { SPACE } from "@/constants/metrics";
import { FixProblemNotice } from "@/features/fix/components/FixProblemNotice";
import { countPhotos, joinParts } from "@/lib/text";

import type { Locating } from "../hooks/use-locate";

interface Props {
  photoCount: number;
  hasTiles: boolean;
  locating: Locating;
  onFitAll(): void;
  onZoom(levels: number): void;
}

export function MapControls({
  photoCount,
  hasTiles,
  locating,
  onFitAll,
  onZoom,
}: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { searching, problem, locate } = locating;
  return (
    <View style={[styles.layer, { top: top + SPACE.md }]}>
      <View style={[styles.column, styles.status]}>
        <View style={styles.summary}>
          <Icon name={searching ? "locate" : "map-pin"} size={16} />
          <AppText variant="label" accessibilityLiveRegion="polite" style={styles.words}>
            {searching
              ? "Finding your location…"
              : joinParts([countPhotos(photoCount), !hasTiles && "no base map"])}
          </AppText>
        </View>
        {problem && <FixProblemNotice problem={problem} />}
      </View>
      <View style={styles.column}>
        <IconButton
          icon="locate-fixed"
          label="Current location"
          ground="floating"
          onPress={locate}
        />
        {photoCount > 0 && (
          <IconButton icon="scan" label="Fit all pins" ground="floating" onPress={onFitAll} />
        )}
        <IconButton icon="plus" label="Zoom in" ground="floating" onPress={() => onZoom(1)} />
        <IconButton icon="minus" label="Zoom out" ground="floating" onPress={() => onZoom(-1)} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: {
    position: "absolute",
    left: SPACE.md,
    right: SPACE.md,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACE.sm,
    pointerEvents: "box-none",
  },
  column: { gap: SPACE.sm, pointerEvents: "box-none" },
  status: { flex: 1 },
  summary: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: 9,
    borderRadius: 19,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.raised,
  },
  words: { flexShrink: 1 },
}));
