import { memo, type ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/constants/palette";

import { ICONS } from "./icons";
import { usePalette } from "./theme";

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For a ground that does not follow the theme. */
  color?: string;
}

export const Icon = memo(function Icon({
  name,
  size = 22,
  tone = "text",
  color,
}: Props): ReactNode {
  const palette = usePalette();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? palette[tone]} strokeWidth={1.9} />
    </View>
  );
});
