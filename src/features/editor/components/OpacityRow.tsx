import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Row } from "@/components/Row";
import { usePalette } from "@/components/theme";
import { SPACE, TARGET } from "@/constants/metrics";
import type { StampControlProps } from "@/features/stamp/components/StampChoice";

export function OpacityRow({ settings, onChange }: StampControlProps): ReactNode {
  const palette = usePalette();
  return (
    <View>
      <Row label="Background opacity">
        <AppText variant="label" tone="secondary" tabular>{`${settings.bgOpacity}%`}</AppText>
      </Row>
      <Slider
        aria-label="Background opacity"
        accessibilityLabel="Background opacity"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={settings.bgOpacity}
        minimumValue={0}
        maximumValue={100}
        step={5}
        tapToSeek
        value={settings.bgOpacity}
        minimumTrackTintColor={palette.accentFill}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.accentFill}
        style={styles.slider}
        onValueChange={(value) => onChange({ ...settings, bgOpacity: Math.round(value) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TARGET, marginTop: -SPACE.md, marginHorizontal: SPACE.md },
});
