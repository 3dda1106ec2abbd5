import type { ReactNode } from "react";

import { RADIUS } from "@/constants/metrics";

import type { Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { themedStyles } from "./theme";
import { Touchable } from "./Touchable";

export interface IconAction extends Action {
  icon: IconName;
}

interface Props extends IconAction {
  ground?: "filled" | "floating";
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, ground, disabled }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.round, ground && styles[ground]]}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  round: { borderRadius: RADIUS.pill, alignItems: "center", justifyContent: "center" },
  filled: { backgroundColor: palette.control },
  floating: { backgroundColor: palette.raised, borderWidth: 1, borderColor: palette.border },
}));
