import type { Rect, Size } from "@/lib/size";

import { arrangeCells } from "./columns";
import type { StampContent } from "./content";
import type { StampSettings } from "./settings";
import { extentOf, LINE, type Measure, placeText, shiftRuns, type TextRun } from "./text-run";

// All are shares of the upright photo's width.
const LINE_HEIGHT = { S: 0.018, M: 0.024, L: 0.03, XL: 0.036 };
const MARGIN = 0.018;
const PADDING_X = 0.017;
const PADDING_Y = 0.01;

export interface Plate extends Rect {
  /** Pixels per layout unit. */
  scale: number;
  /** In layout units, from the plate's top left corner. */
  runs: TextRun[];
}

/** In pixels of the full-size output. */
export interface StampLayout {
  canvas: Size;
  photo: Rect;
  /** Null when the stamp has nothing to say. */
  plate: Plate | null;
}

export function layOutStamp(
  content: StampContent,
  settings: StampSettings,
  { width, height }: Size,
  measure: Measure,
): StampLayout {
  const isBar = settings.layout === "bar";
  const atTop = settings.position === "top";
  const scale = (width * LINE_HEIGHT[settings.textSize]) / LINE;
  const margin = isBar ? 0 : Math.round(width * MARGIN);
  const [padX, padY] = [width * PADDING_X, width * PADDING_Y];
  const photo = { x: 0, y: 0, width, height };

  const block = stackText(content, (width - 2 * (margin + padX)) / scale, measure);
  if (block.length === 0) return { canvas: { width, height }, photo, plate: null };

  const text = extentOf(block);
  const plate = {
    x: margin,
    width: isBar ? width : Math.round(text.width * scale + 2 * padX),
    height: Math.round(text.height * scale + 2 * padY),
    scale,
    runs: shiftRuns(block, padX / scale, padY / scale),
  };

  // An overlay that is taller than a panorama would hide it, so it gets its own strip like a bar.
  const stripHeight = plate.height + 2 * margin;
  const canvasHeight = isBar || stripHeight > height ? height + stripHeight : height;
  return {
    canvas: { width, height: canvasHeight },
    photo: { ...photo, y: atTop ? canvasHeight - height : 0 },
    plate: { ...plate, y: atTop ? margin : canvasHeight - margin - plate.height },
  };
}

function stackText(content: StampContent, maxWidth: number, measure: Measure): TextRun[] {
  const runs: TextRun[] = [];
  for (const role of ["title", "caveat"] as const) {
    const text = content[role];
    if (text === null) continue;
    runs.push(placeText({ text, role, wrapAt: maxWidth }, 0, extentOf(runs).height, measure));
  }
  const cells = arrangeCells(content.cells, maxWidth, measure);
  return [...runs, ...shiftRuns(cells, 0, extentOf(runs).height)];
}
