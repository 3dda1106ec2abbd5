import type { Position, Region } from "@/lib/geo";
import { latitudeAt, northingOf, wrapLongitude } from "@/lib/geo/mercator";
import type { Size } from "@/lib/size";

import {
  degreesPerPoint,
  limitZoom,
  shows,
  toViewport,
  type Viewport,
  zoomToSpan,
} from "./viewport";

/** A few streets across: how close the map goes for a single place. */
export const STREET_ZOOM = 16;

// In points. `y` covers the tallest status bar (62), the summary chip (52) and a pin (72).
const MARGIN = { left: 40, right: 92, y: 190 };
const WHOLE_WORLD: Viewport = { lat: 12, lon: -20, zoom: 1.9 };

/** The closest view that holds every position, but no closer than `maxZoom`. */
export function frame(positions: Position[], size: Size, maxZoom: number = STREET_ZOOM): Viewport {
  if (positions.length === 0) return WHOLE_WORLD;
  const { west, span } = narrowestArc(positions);
  const north = northingOf(positions.reduce((most, { lat }) => Math.max(most, lat), -90));
  const south = northingOf(positions.reduce((least, { lat }) => Math.min(least, lat), 90));
  const closest = Math.min(
    zoomToSpan(span, Math.max(size.width / 2, size.width - MARGIN.left - MARGIN.right)),
    zoomToSpan(north - south, Math.max(size.height / 2, size.height - 2 * MARGIN.y)),
    maxZoom,
  );
  const zoom = limitZoom(closest, size);
  // Centred, unless that puts a pin under the controls and there is room to move it clear.
  const spare = (size.width - span / degreesPerPoint(zoom)) / 2;
  const shift = Math.max(0, Math.min(MARGIN.right - spare, spare - MARGIN.left));
  const lon = wrapLongitude(west + span / 2 + shift * degreesPerPoint(zoom));
  return { lat: latitudeAt((north + south) / 2), lon, zoom };
}

/** The last region, unless it would show none of the photos. */
export function openingView(last: Region | null, positions: Position[], size: Size): Viewport {
  const view = last && toViewport(last, size);
  return view && positions.some((each) => shows(view, each, size)) ? view : frame(positions, size);
}

/** The arc that holds every longitude is what the widest gap between two of them leaves over. */
function narrowestArc(positions: Position[]): { west: number; span: number } {
  const longitudes = Float64Array.from(positions, ({ lon }) => lon).sort();
  let previous = (longitudes[longitudes.length - 1] ?? 0) - 360;
  let widest = { gap: -1, endsAt: 0 };
  for (const lon of longitudes) {
    if (lon - previous > widest.gap) widest = { gap: lon - previous, endsAt: lon };
    previous = lon;
  }
  return { west: widest.endsAt, span: Math.max(0, 360 - widest.gap) };
}
