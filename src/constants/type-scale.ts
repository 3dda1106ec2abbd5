import type { TextStyle } from "react-native";

import type { FontFamily } from "./fonts";

const face = (fontFamily: FontFamily, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing: fontSize >= 20 ? -0.5 : 0,
});

export const TYPE = {
  display: face("Inter-ExtraBold", 28, 34),
  heading: face("Inter-ExtraBold", 20, 26),
  title: face("Inter-Bold", 17, 22),
  button: face("Inter-Bold", 16, 22),
  strong: face("Inter-SemiBold", 15, 20),
  body: face("Inter-Medium", 15, 21),
  label: face("Inter-SemiBold", 13.5, 18),
  supporting: face("Inter-Medium", 13.5, 19),
  section: face("Inter-ExtraBold", 13, 18),
  tag: face("Inter-SemiBold", 12, 16),
  caption: face("Inter-Medium", 12, 16),
  tab: face("Inter-Bold", 11, 14),
};

export type TypeVariant = keyof typeof TYPE;
