import Slider from "@react-native-community/slider";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Row } from "@/components/Row";
import { usePalette } from "@/components/theme";
import { SPACE, TARGET } from "@/constants/metrics";
import type { StampControlProps } from "@/features/stamp/components/StampChoice";

export const OpacityRow = memo(function OpacityRow({
  value,
  onChange,
}: StampControlProps<"bgOpacity">): ReactNode {
  const palette = usePalette();
  return (
    <View>
      <Row label="Background opacity">
        <AppText variant="label" tone="secondary" tabular>{`${value}%`}</AppText>
      </Row>
      <Slider
        aria-label="Background opacity"
        accessibilityLabel="Background opacity"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={value}
        minimumValue={0}
        maximumValue={100}
        step={5}
        tapToSeek
        value={value}
        minimumTrackTintColor={palette.accentFill}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.accentFill}
        style={styles.slider}
        onValueChange={(percent) => onChange({ bgOpacity: Math.round(percent) })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  slider: { height: TARGET, marginTop: -SPACE.md, marginHorizontal: SPACE.md },
});
