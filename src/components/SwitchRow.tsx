import type { ReactNode } from "react";
import { View } from "react-native";

import { RADIUS } from "@/constants/metrics";

import { Row } from "./Row";
import { themedStyles } from "./theme";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, since a switch alone is too small a target. */
export function SwitchRow({ label, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Row label={label}>
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { width: 46, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.outline },
  trackOn: { backgroundColor: palette.accentFill, alignItems: "flex-end" },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: palette.onAccent },
}));
