import { useMemo } from "react";

import { useDevice } from "@/device/device";
import type { MapPin } from "@/device/map";
import { titleOf } from "@/features/records/lib/captions";
import type { PhotoRecord } from "@/features/records/lib/model";
import type { Position, Region } from "@/lib/geo";
import type { Size } from "@/lib/size";
import { countPhotos } from "@/lib/text";

import { type Cluster, indexClusters } from "../lib/clusters";
import { toViewport } from "../lib/viewport";

export type LocatedPhoto = PhotoRecord & Position;

export function usePins(
  photos: LocatedPhoto[],
  region: Region,
  size: Size,
  selectedId: string | undefined,
): (MapPin & Cluster<LocatedPhoto>)[] {
  const { files } = useDevice();
  const clustersIn = useMemo(() => indexClusters(photos), [photos]);
  return useMemo(
    () =>
      clustersIn(toViewport(region, size), size).map((cluster) => {
        const { cover, count, members } = cluster;
        return {
          ...cluster,
          label: count === 1 ? `Pin: ${titleOf(cover)}` : `Pin: ${countPhotos(count)}`,
          thumbUri: cover.thumbPath && files.uri(cover.thumbPath),
          selected: selectedId !== undefined && members().some(({ id }) => id === selectedId),
        };
      }),
    [clustersIn, region, size, selectedId, files],
  );
}
