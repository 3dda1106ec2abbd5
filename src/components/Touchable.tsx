import type { ComponentProps, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { TARGET } from "@/constants/metrics";
import { useDevice } from "@/device/device";
import type { HapticCue } from "@/device/outputs";

import { usePalette } from "./theme";

type RippleProps = Omit<ComponentProps<typeof TouchableRipple>, "children" | "style" | "onPress">;

interface Props extends RippleProps {
  children: ReactNode;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  /** "dim" is for a target that is larger than what it draws, where a ripple would spill over. */
  feedback?: "ripple" | "dim";
  cue?: HapticCue;
}

export function Touchable({
  children,
  onPress,
  style,
  feedback = "ripple",
  cue = "select",
  ...rest
}: Props): ReactNode {
  const { haptics } = useDevice();
  const palette = usePalette();
  const dims = feedback === "dim";
  const highlight = dims ? "transparent" : palette.pressed;
  return (
    <TouchableRipple
      role="button"
      borderless={!dims}
      rippleColor={highlight}
      underlayColor={highlight}
      {...rest}
      onPress={() => {
        onPress();
        haptics.play(cue);
      }}
      style={({ pressed }) => [
        { minWidth: TARGET, minHeight: TARGET },
        style,
        dims && pressed && { opacity: 0.6 },
        rest.disabled && { opacity: 0.4 },
      ]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
