import { wrapLongitude } from "@/lib/geo/mercator";
import type { Size } from "@/lib/size";
import { type LengthUnit, UNITS_PER_METRE } from "@/lib/units";

import { degreesPerPoint, metresPerPoint, panBy, toScreen, type Viewport } from "./viewport";

const WIDEST_CELL = 240;
const LONGEST_SCALE_BAR = 120;
const LARGER_UNIT = { m: { name: "km", size: 1000 }, ft: { name: "mi", size: 5280 } };

export interface GridLine {
  /** Points from the top for a parallel, from the left for a meridian. */
  at: number;
  label: string;
}

/** The largest of 1, 2 and 5 times a power of ten that does not exceed the value. */
function roundDown(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * ([5, 2].find((digit) => digit * power <= value) ?? 1);
}

function linesBetween(
  from: number,
  to: number,
  widestStep: number,
  place: (degrees: number) => number,
): GridLine[] {
  const step = widestStep >= 30 ? 30 : roundDown(widestStep);
  const decimals = Math.max(0, Math.ceil(-Math.log10(step) - 1e-9));
  const first = Math.ceil(from / step);
  return Array.from({ length: Math.floor(to / step) - first + 1 }, (_, index) => {
    const degrees = (first + index) * step;
    return { at: place(degrees), label: `${wrapLongitude(degrees).toFixed(decimals)}°` };
  });
}

export function graticule(
  view: Viewport,
  size: Size,
): { parallels: GridLine[]; meridians: GridLine[] } {
  const step = degreesPerPoint(view.zoom);
  const reach = (size.width / 2) * step;
  const north = panBy(view, { x: 0, y: size.height / 2 }).lat;
  const south = panBy(view, { x: 0, y: -size.height / 2 }).lat;
  const latitudeCell = ((north - south) / size.height) * WIDEST_CELL;
  return {
    parallels: linesBetween(
      south,
      north,
      latitudeCell,
      (lat) => toScreen({ lat, lon: 0 }, view, size).y,
    ),
    meridians: linesBetween(
      view.lon - reach,
      view.lon + reach,
      step * WIDEST_CELL,
      (lon) => (lon - view.lon + reach) / step,
    ),
  };
}

/** A round distance, and how many points it covers at the middle of the view. */
export function scaleBar(
  { lat, zoom }: Viewport,
  unit: LengthUnit,
): { label: string; width: number } {
  const longest = LONGEST_SCALE_BAR * metresPerPoint(lat, zoom) * UNITS_PER_METRE[unit];
  const { name, size } =
    longest >= LARGER_UNIT[unit].size ? LARGER_UNIT[unit] : { name: unit, size: 1 };
  const length = roundDown(longest / size);
  return {
    label: `${length.toLocaleString("en-US")} ${name}`,
    width: (LONGEST_SCALE_BAR * length * size) / longest,
  };
}
