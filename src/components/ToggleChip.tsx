import type { ReactNode } from "react";
import { View } from "react-native";

import { RADIUS, SPACE } from "@/constants/metrics";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { themedStyles } from "./theme";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function ToggleChip({ label, checked, onChange }: Props): ReactNode {
  const styles = useStyles();
  const tone = checked ? "accent" : "secondary";
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      feedback="dim"
      style={styles.target}
      onPress={() => onChange(!checked)}
    >
      <View style={[styles.chip, checked && styles.checked]}>
        <Icon name={checked ? "check" : "plus"} size={15} tone={tone} />
        <AppText variant="label" tone={tone}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { paddingVertical: 5 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
  },
  checked: { backgroundColor: palette.accentTint, borderColor: palette.accentTint },
}));
