import type { Cell } from "./content";
import { extentOf, LINE, type Measure, placeText, shiftRuns, type TextRun } from "./text-run";

const LABEL_GAP = 0.5 * LINE;
const COLUMN_GAP = 1.2 * LINE;

interface Pair {
  label: TextRun;
  value: TextRun;
}

/** Sets the cells in as few rows as `maxWidth` allows, in one or two aligned columns. */
export function arrangeCells(cells: Cell[], maxWidth: number, measure: Measure): TextRun[] {
  const pairs = cells.map(({ label, value }) => ({
    label: placeText({ text: label, role: "label" }, 0, 0, measure),
    value: placeText({ text: value, role: "value" }, 0, 0, measure),
  }));
  const fitting = secondColumnChoices(pairs)
    .map((second) => twoColumns(pairs, second))
    .find((runs) => extentOf(runs).width <= maxWidth);
  return fitting ?? column(pairs);
}

/** Best first: the later half in reading order, then ever fewer of the narrowest cells. */
function secondColumnChoices(pairs: Pair[]): Pair[][] {
  const half = Math.floor(pairs.length / 2);
  const narrowestFirst = [...pairs].sort((a, b) => a.value.width - b.value.width);
  return [
    pairs.slice(pairs.length - half),
    ...Array.from({ length: half }, (_, dropped) => narrowestFirst.slice(0, half - dropped)),
  ];
}

function twoColumns(pairs: Pair[], second: Pair[]): TextRun[] {
  const left = column(pairs.filter((pair) => !second.includes(pair)));
  const right = column(pairs.filter((pair) => second.includes(pair)));
  return [...left, ...shiftRuns(right, extentOf(left).width + COLUMN_GAP, 0)];
}

function column(pairs: Pair[]): TextRun[] {
  const valueX = extentOf(pairs.map((pair) => pair.label)).width + LABEL_GAP;
  return pairs.flatMap(({ label, value }, row) => [
    { ...label, y: row * LINE },
    { ...value, x: valueX, y: row * LINE },
  ]);
}
