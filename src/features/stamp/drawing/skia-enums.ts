import type { BlendMode, ImageFormat, PaintStyle, StrokeJoin } from "@shopify/react-native-skia";

// Importing the enums themselves would load Skia's native module. The types check each number.
export const JPEG: ImageFormat.JPEG = 3;
export const PNG: ImageFormat.PNG = 4;
export const STROKE: PaintStyle.Stroke = 1;
export const ROUND_JOIN: StrokeJoin.Round = 1;
export const REPLACE: BlendMode.Src = 1;
