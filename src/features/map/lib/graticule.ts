import { wrapLongitude } from "@/lib/geo/mercator";
import type { Size } from "@/lib/size";

import { floorToTickStep } from "./tick-step";
import { degreesPerPoint, panBy, toScreen, type Viewport } from "./viewport";

const WIDEST_CELL = 240;

export interface GridLine {
  /** Points from the top for a parallel, from the left for a meridian. */
  at: number;
  label: string;
}

function linesBetween(
  from: number,
  to: number,
  widestStep: number,
  place: (degrees: number) => number,
): GridLine[] {
  const step = widestStep >= 30 ? 30 : floorToTickStep(widestStep);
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
