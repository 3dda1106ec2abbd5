import type { ReactNode } from "react";
import type { TextProps, TextStyle } from "react-native";
import { Text } from "react-native-paper";

import type { Tone } from "@/constants/palette";
import { TYPE, type TypeVariant } from "@/constants/type-scale";

import { usePalette } from "./theme";

const TABULAR: TextStyle = { fontVariant: ["tabular-nums"] };

interface Props extends TextProps {
  children: ReactNode;
  variant?: TypeVariant;
  tone?: Tone;
  tabular?: boolean;
}

export function AppText({
  variant = "body",
  tone = "text",
  tabular,
  style,
  ...rest
}: Props): ReactNode {
  const color = usePalette()[tone];
  return <Text {...rest} style={[TYPE[variant], { color }, tabular && TABULAR, style]} />;
}
