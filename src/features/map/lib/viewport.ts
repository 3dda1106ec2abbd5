import { geoMercator, type GeoProjection } from "d3-geo";

import { clamp } from "@/lib/clamp";
import { latitudeAt, limitLatitude, northingOf, wrapLongitude } from "@/lib/geo/mercator";
import { type Position, RADIANS_PER_DEGREE, type Region } from "@/lib/geo/position";
import type { Size } from "@/lib/size";

/** At zoom 0 the world is this many points wide, and each level doubles that. */
export const WORLD_POINTS = 256;
export const MAX_ZOOM = 19;

const EQUATOR_M = 40_075_017;
const MAX_WORLD_CENTER_LAT = 30;

export interface Viewport extends Position {
  zoom: number;
}

export interface Point {
  x: number;
  y: number;
}

export function degreesPerPoint(zoom: number): number {
  return 360 / (WORLD_POINTS * 2 ** zoom);
}

export function zoomToSpan(degrees: number, points: number): number {
  return Math.log2((360 * points) / (WORLD_POINTS * degrees));
}

export function limitZoom(zoom: number, size: Size): number {
  return clamp(zoom, zoomToSpan(360, size.width), MAX_ZOOM);
}

/**
 * Limits the centre latitude of `view`, from ±30° at world scale to no limit at street scale.
 * Mercator stretches the poles, so a wide viewport centred near one shows no land.
 */
export function clampCenterLatitude(view: Viewport, size: Size): Viewport {
  const worldFraction = (size.width * degreesPerPoint(view.zoom)) / 360;
  const maxLat = 90 - (90 - MAX_WORLD_CENTER_LAT) * worldFraction;
  return { ...view, lat: clamp(view.lat, -maxLat, maxLat) };
}

export function metresPerPoint(lat: number, zoom: number): number {
  return (EQUATOR_M / 360) * degreesPerPoint(zoom) * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Takes the short way round, so that places on both sides of 180° lie side by side. */
export function toScreen({ lat, lon }: Position, view: Viewport, size: Size): Point {
  const step = degreesPerPoint(view.zoom);
  return {
    x: size.width / 2 + wrapLongitude(lon - view.lon) / step,
    y: size.height / 2 - (northingOf(lat) - northingOf(view.lat)) / step,
  };
}

/** The projection of `toScreen`, in the form that d3 draws outlines with. */
export function projectionOf(view: Viewport, size: Size): GeoProjection {
  return geoMercator()
    .rotate([-view.lon, 0])
    .center([0, view.lat])
    .scale(1 / (degreesPerPoint(view.zoom) * RADIANS_PER_DEGREE))
    .translate([size.width / 2, size.height / 2]);
}

/** The view after the map has been dragged by so many points. */
export function panBy(view: Viewport, { x, y }: Point): Viewport {
  const step = degreesPerPoint(view.zoom);
  const lat = limitLatitude(latitudeAt(northingOf(view.lat) + y * step));
  return { zoom: view.zoom, lat, lon: wrapLongitude(view.lon - x * step) };
}

/** Zooms by so many levels, while the place under `anchor` stays there. */
export function zoomAround(view: Viewport, levels: number, anchor: Point, size: Size): Viewport {
  const [x, y] = [anchor.x - size.width / 2, anchor.y - size.height / 2];
  const centred = panBy(view, { x: -x, y: -y });
  return panBy({ ...centred, zoom: limitZoom(view.zoom + levels, size) }, { x, y });
}

export function toRegion({ lat, lon, zoom }: Viewport, size: Size): Region {
  const step = degreesPerPoint(limitZoom(zoom, size));
  const [middle, reach] = [northingOf(lat), (size.height / 2) * step];
  const latDelta = latitudeAt(middle + reach) - latitudeAt(middle - reach);
  return { lat: limitLatitude(lat), lon, latDelta, lonDelta: size.width * step };
}

export function toViewport({ lat, lon, lonDelta }: Region, size: Size): Viewport {
  return { lat, lon, zoom: limitZoom(zoomToSpan(lonDelta, size.width), size) };
}

export function shows(view: Viewport, position: Position, size: Size): boolean {
  const { x, y } = toScreen(position, view, size);
  return x >= 0 && x <= size.width && y >= 0 && y <= size.height;
}
