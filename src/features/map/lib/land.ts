import { geoPath } from "d3-geo";
import { feature } from "topojson-client";

import { clamp } from "@/lib/clamp";
import type { Size } from "@/lib/size";

import { projectionOf, type Viewport } from "./viewport";

// Natural Earth's 1:50m coast can be kilometres out. Closer than this it would put photos in the
// sea, so it fades away.
const FADES_FROM_ZOOM = 8;
const GONE_AT_ZOOM = 9;
const FINE_FROM_ZOOM = 4;

type Topology = Parameters<typeof feature>[0] & {
  objects: { land: { type: "GeometryCollection"; geometries: [] } };
};

// Required on first use, so that the outlines cost nothing at start.
const SOURCES = {
  coarse: (): Topology => require("world-atlas/land-110m.json"),
  fine: (): Topology => require("world-atlas/land-50m.json"),
};

interface Landmass {
  rings: number[][][];
  south: number;
  north: number;
}

const decoded: Partial<Record<keyof typeof SOURCES, Landmass[]>> = {};

function decode(topology: Topology): Landmass[] {
  const { features } = feature(topology, topology.objects.land);
  return features
    .flatMap(({ geometry }) => (geometry.type === "MultiPolygon" ? geometry.coordinates : []))
    .map((rings) => {
      const latitudes = rings.flat().map(([, lat = 0]) => lat);
      return {
        rings,
        south: latitudes.reduce((a, b) => Math.min(a, b)),
        north: latitudes.reduce((a, b) => Math.max(a, b)),
      };
    });
}

export function landOpacity(zoom: number): number {
  return clamp((GONE_AT_ZOOM - zoom) / (GONE_AT_ZOOM - FADES_FROM_ZOOM), 0, 1);
}

/** An SVG path of the land in view and one screen beyond, so that a drag finds it drawn. */
export function landPath(view: Viewport, { width, height }: Size): string {
  if (landOpacity(view.zoom) === 0) return "";
  const detail = view.zoom < FINE_FROM_ZOOM ? "coarse" : "fine";
  const projection = projectionOf(view, { width, height })
    .precision(0)
    .clipExtent([
      [-width, -height],
      [2 * width, 2 * height],
    ]);
  const latitudeAtY = (y: number): number => projection.invert?.([width / 2, y])?.[1] ?? 0;
  const [top, bottom] = [latitudeAtY(-height), latitudeAtY(2 * height)];

  const coordinates = (decoded[detail] ??= decode(SOURCES[detail]()))
    .filter(({ south, north }) => south <= top && north >= bottom)
    .map(({ rings }) => rings);
  return geoPath(projection).digits(1)({ type: "MultiPolygon", coordinates }) ?? "";
}
