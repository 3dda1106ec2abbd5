import { clamp } from "@/lib/clamp";
import { contrast } from "@/lib/color";

import type { StampSettings } from "./settings";
import type { TextRole } from "./text-run";

export const TEXT_COLORS = {
  White: "#FFFFFF",
  Yellow: "#FFE14D",
  Green: "#8CF5A6",
  Blue: "#8FD8FF",
  Black: "#000000",
};

const DARK = { plate: "#0C0E12", caveat: "#FFC46B" };
const LIGHT = { plate: "#FFFFFF", caveat: "#662F00" };

// The outline appears as the plate's opacity falls from the first value to the second.
const OUTLINE_FROM = 0.7;
const OUTLINE_FULL_AT = 0.45;
const LABEL_ALPHA = 0.82;

export interface Ink {
  color: string;
  alpha: number;
}

export type Inks = Record<TextRole | "plate" | "outline", Ink>;

/** Dark under light text, and light under dark text. */
export function groundFor(textColor: string): typeof DARK {
  return contrast(textColor, DARK.plate) >= contrast(textColor, LIGHT.plate) ? DARK : LIGHT;
}

export function inksFor({ textColor, layout, bgOpacity }: StampSettings): Inks {
  const ground = groundFor(textColor);
  const opacity = layout === "bar" ? 1 : bgOpacity / 100;
  const faded = (OUTLINE_FROM - opacity) / (OUTLINE_FROM - OUTLINE_FULL_AT);
  const outline = clamp(faded, 0, 1);
  const text = { color: textColor, alpha: 1 };
  return {
    plate: { color: ground.plate, alpha: opacity },
    outline: { color: ground.plate, alpha: outline },
    title: text,
    value: text,
    label: outline > 0 ? text : { color: textColor, alpha: LABEL_ALPHA },
    caveat: { color: ground.caveat, alpha: 1 },
  };
}
