import Supercluster from "supercluster";

import type { Position } from "@/lib/geo";
import { latitudeAt, northingOf } from "@/lib/geo/mercator";
import type { Size } from "@/lib/size";

import { degreesPerPoint, type Viewport, WORLD_POINTS } from "./viewport";

/** Photos that still crowd at this zoom count as taken at one spot. Every base map reaches it. */
const SAME_SPOT_ZOOM = 18;

const PIN_SPACING = 60;
// Pins this far outside the screen are mounted too, so that a short drag finds them in place.
const OVERSCAN = 80;

// Supercluster's world ends at 85°. Shrunk about 0°/0° by two zoom levels, ours fits inside it.
const SHRINK_LEVELS = 2;
const SHRINK = 2 ** -SHRINK_LEVELS;
const scaled = ({ lat, lon }: Position, factor: number): Position => ({
  lat: latitudeAt(northingOf(lat) * factor),
  lon: lon * factor,
});

export interface Cluster<T> extends Position {
  key: string;
  count: number;
  /** The member that stands first in the list. */
  cover: T;
  members(): T[];
  /** The zoom at which it comes apart. Null when it never does. */
  splitZoom(): number | null;
}

export type ClusterIndex<T> = (view: Viewport, size: Size) => Cluster<T>[];

export function indexClusters<T extends Position>(items: T[]): ClusterIndex<T> {
  const itemAt = (at: number): T => items[at] as T;
  const index = new Supercluster<{ at: number }, { at: number }>({
    radius: PIN_SPACING,
    extent: WORLD_POINTS,
    minZoom: SHRINK_LEVELS,
    maxZoom: SAME_SPOT_ZOOM + SHRINK_LEVELS,
    reduce: (cluster, { at }) => void (cluster.at = Math.min(cluster.at, at)),
  }).load(
    items.map((item, at) => {
      const { lat, lon } = scaled(item, SHRINK);
      return {
        type: "Feature",
        properties: { at },
        geometry: { type: "Point", coordinates: [lon, lat] },
      };
    }),
  );

  function toCluster({
    properties,
    geometry,
  }: ReturnType<typeof index.getClusters>[number]): Cluster<T> {
    const cover = itemAt(properties.at);
    if (!("cluster_id" in properties)) {
      const { lat, lon } = cover;
      return {
        key: `${properties.at}`,
        lat,
        lon,
        count: 1,
        cover,
        members: () => [cover],
        splitZoom: () => null,
      };
    }
    const { cluster_id: id, point_count: count } = properties;
    const [lon = 0, lat = 0] = geometry.coordinates;
    return {
      key: `${properties.at}+${count}`,
      ...scaled({ lat, lon }, 1 / SHRINK),
      count,
      cover,
      members: () =>
        index
          .getLeaves(id, Infinity)
          .map((leaf) => leaf.properties.at)
          .sort((a, b) => a - b)
          .map(itemAt),
      splitZoom() {
        const zoom = index.getClusterExpansionZoom(id) - SHRINK_LEVELS;
        return zoom > SAME_SPOT_ZOOM ? null : zoom;
      },
    };
  }

  return (view, size) => {
    const step = degreesPerPoint(view.zoom);
    const [across, up] = [(size.width / 2 + OVERSCAN) * step, (size.height / 2 + OVERSCAN) * step];
    const edge = (reach: number): number => latitudeAt((northingOf(view.lat) + reach) * SHRINK);
    const level = Math.min(SAME_SPOT_ZOOM, Math.floor(view.zoom + 1e-6)) + SHRINK_LEVELS;
    // A view that crosses 180° also looks one turn of the globe to either side.
    const found = [view.lon - 360, view.lon, view.lon + 360].flatMap((lon) => {
      const [west, east] = [Math.max(-181, lon - across), Math.min(181, lon + across)];
      return west < east
        ? index.getClusters([west * SHRINK, edge(-up), east * SHRINK, edge(up)], level)
        : [];
    });
    return [...new Map(found.map((each) => [each.properties.at, each])).values()].map(toCluster);
  };
}
