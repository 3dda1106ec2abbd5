import type { ReactNode } from "react";
import { View } from "react-native";

import { RADIUS, SPACE } from "@/constants/metrics";

import { AppText } from "./AppText";
import { Row } from "./Row";
import { themedStyles } from "./theme";
import { Touchable } from "./Touchable";

interface Props<T extends string> {
  label: string;
  /** Each value with its name, in the order shown. */
  options: Record<T, string>;
  value: T;
  onChange(value: T): void;
}

export function ChoiceRow<T extends string>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactNode {
  const styles = useStyles();
  return (
    <Row label={label}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        <View style={styles.track} />
        {(Object.keys(options) as T[]).map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-label={options[option]}
            aria-checked={option === value}
            feedback="dim"
            style={styles.target}
            onPress={() => onChange(option)}
          >
            <View style={[styles.segment, option === value && styles.chosen]}>
              <AppText variant="label" tone={option === value ? "text" : "secondary"}>
                {options[option]}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, paddingHorizontal: 3 },
  track: {
    position: "absolute",
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: RADIUS.button + 2,
    backgroundColor: palette.track,
  },
  target: { paddingVertical: 8 },
  segment: {
    alignItems: "center",
    paddingHorizontal: SPACE.sm + 1,
    paddingVertical: 7,
    borderRadius: RADIUS.button,
    overflow: "hidden",
  },
  chosen: { backgroundColor: palette.chosen },
}));
