import Slider from "@react-native-community/slider";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Row";
import { usePalette } from "@/components/theme";
import { SPACE, TARGET } from "@/constants/metrics";
import type { StampControlProps } from "@/features/stamp/components/StampChoice";
import { clamp } from "@/lib/clamp";

const MAX_PERCENT = 100;
const STEP_PERCENT = 5;

export const OpacityRow = memo(function OpacityRow({
  value,
  onChange,
}: StampControlProps<"bgOpacity">): ReactNode {
  const palette = usePalette();

  function setOpacity(percent: number): void {
    onChange({ bgOpacity: clamp(Math.round(percent), 0, MAX_PERCENT) });
  }

  return (
    <View>
      <Row label="Background opacity">
        <AppText variant="label" tone="secondary" tabular>{`${value}%`}</AppText>
      </Row>
      {/* The native thumb is smaller than TARGET, so the buttons provide full-size targets. */}
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          label="Decrease opacity"
          disabled={value === 0}
          onPress={() => setOpacity(value - STEP_PERCENT)}
        />
        <Slider
          aria-label="Background opacity"
          accessibilityLabel="Background opacity"
          aria-valuemin={0}
          aria-valuemax={MAX_PERCENT}
          aria-valuenow={value}
          minimumValue={0}
          maximumValue={MAX_PERCENT}
          step={STEP_PERCENT}
          tapToSeek
          value={value}
          minimumTrackTintColor={palette.accentFill}
          maximumTrackTintColor={palette.outline}
          thumbTintColor={palette.accentFill}
          style={styles.slider}
          onValueChange={setOpacity}
        />
        <IconButton
          icon="plus"
          label="Increase opacity"
          disabled={value === MAX_PERCENT}
          onPress={() => setOpacity(value + STEP_PERCENT)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center", marginTop: -SPACE.sm },
  slider: { flex: 1, height: TARGET },
});
