import { type RefObject, useEffect, useRef, useState } from "react";

import type { MapHandle } from "@/device/map";
import { useArchive } from "@/features/records/stores/archive";
import { changePrefs } from "@/features/records/usecases/prefs";
import type { Position, Region } from "@/lib/geo";
import type { Size } from "@/lib/size";

import { frame, openingView } from "../lib/framing";
import { toRegion, toViewport, type Viewport } from "../lib/viewport";

interface MapCamera {
  mapRef: RefObject<MapHandle | null>;
  region: Region;
  view: Viewport;
  moveTo(view: Viewport): void;
  onSettled(region: Region): void;
}

/** Where the map is. It opens on `target` if there is one, and remembers where it was left. */
export function useMapCamera(
  photos: Position[],
  target: Position | undefined,
  size: Size,
): MapCamera {
  const archive = useArchive();
  const mapRef = useRef<MapHandle>(null);
  const [opening] = useState(() => {
    const { lastMapRegion } = archive.store.getState().prefs;
    return toRegion(
      target ? frame([target], size) : openingView(lastMapRegion, photos, size),
      size,
    );
  });
  const [region, setRegion] = useState(opening);

  // An empty map shows the whole world, which is no place to open on once there is a photo.
  const worthKeeping = photos.length > 0 && region !== opening;
  useEffect(() => {
    // Failing to remember a view is not worth interrupting the user for.
    if (worthKeeping) changePrefs(archive, { lastMapRegion: region }).catch(() => undefined);
  }, [archive, region, worthKeeping]);

  return {
    mapRef,
    region,
    view: toViewport(region, size),
    moveTo: (view) => mapRef.current?.moveTo(toRegion(view, size)),
    onSettled: setRegion,
  };
}
