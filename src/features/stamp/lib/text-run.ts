import type { Rect, Size } from "@/lib/size";

/**
 * A stamp is laid out in units of which one line is this tall, whatever the photo's size, and is
 * scaled as it is drawn. So the preview and the output break their lines at the same words.
 */
export const LINE = 100;

export type TextRole = "title" | "caveat" | "label" | "value";

export interface StampText {
  text: string;
  role: TextRole;
  /** Absent for text that stays on one line. */
  wrapAt?: number;
}

export interface TextRun extends StampText, Rect {}

export type Measure = (text: StampText) => Size;

export function placeText(text: StampText, x: number, y: number, measure: Measure): TextRun {
  return { ...text, x, y, ...measure(text) };
}

export function shiftRuns(runs: TextRun[], dx: number, dy: number): TextRun[] {
  return runs.map((run) => ({ ...run, x: run.x + dx, y: run.y + dy }));
}

export function extentOf(runs: TextRun[]): Size {
  return {
    width: Math.max(0, ...runs.map((run) => run.x + run.width)),
    height: Math.max(0, ...runs.map((run) => run.y + run.height)),
  };
}
