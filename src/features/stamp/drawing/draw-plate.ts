import type { SkCanvas } from "@shopify/react-native-skia";

import type { SkiaApi } from "@/device/graphics";

import { type Ink, inksFor } from "../lib/inks";
import type { Plate } from "../lib/layout";
import type { StampSettings } from "../lib/settings";
import { LINE } from "../lib/text-run";
import { disposing } from "./disposing";
import { ROUND_JOIN, STROKE } from "./skia-enums";
import type { Typesetter } from "./typesetter";

const CORNER_RADIUS = 0.4 * LINE;
const OUTLINE_WIDTH = 0.28 * LINE;

export interface Pen {
  skia: SkiaApi;
  typesetter: Typesetter;
}

/** Draws the plate with its top left corner at the origin, for preview and output alike. */
export function drawPlate(
  { skia, typesetter }: Pen,
  canvas: SkCanvas,
  { width, height, scale, runs }: Plate,
  settings: StampSettings,
): void {
  const inks = inksFor(settings);
  const radius = settings.layout === "bar" ? 0 : CORNER_RADIUS * scale;

  const withInk = (ink: Ink, draw: (paint: ReturnType<SkiaApi["Paint"]>) => void): void =>
    disposing(skia.Paint(), (paint) => {
      paint.setAntiAlias(true);
      paint.setColor(skia.Color(ink.color));
      paint.setAlphaf(ink.alpha);
      draw(paint);
    });

  withInk(inks.plate, (paint) =>
    canvas.drawRRect({ rect: { x: 0, y: 0, width, height }, rx: radius, ry: radius }, paint),
  );

  canvas.save();
  canvas.scale(scale, scale);
  // Every outline goes down before any letter, so that none cuts into the line above it.
  if (inks.outline.alpha > 0) {
    withInk(inks.outline, (paint) => {
      paint.setStyle(STROKE);
      paint.setStrokeJoin(ROUND_JOIN);
      paint.setStrokeWidth(OUTLINE_WIDTH);
      for (const run of runs) typesetter.paint(canvas, run, paint);
    });
  }
  for (const run of runs) withInk(inks[run.role], (paint) => typesetter.paint(canvas, run, paint));
  canvas.restore();
}
