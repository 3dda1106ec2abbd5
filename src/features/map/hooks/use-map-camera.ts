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

/** Tracks and persists the visible region. The map opens on `target` if that is defined. */
export function useMapCamera(
  photos: Position[],
  target: Position | undefined,
  size: Size,
): MapCamera {
  const archive = useArchive();
  const mapRef = useRef<MapHandle>(null);
  const [openedOnTarget] = useState(target !== undefined);
  const [initialRegion] = useState(() => {
    const { lastMapRegion } = archive.store.getState().prefs;
    return toRegion(
      target ? frame([target], size) : openingView(lastMapRegion, photos, size),
      size,
    );
  });
  const [region, setRegion] = useState(initialRegion);

  // An automatic initial region is not persisted, so that it is computed again for new photos.
  const shouldPersistRegion = photos.length > 0 && (openedOnTarget || region !== initialRegion);
  useEffect(() => {
    if (!shouldPersistRegion) return;
    // A failed write loses only `lastMapRegion`, so it shows no error.
    changePrefs(archive, { lastMapRegion: region }).catch(() => undefined);
  }, [archive, region, shouldPersistRegion]);

  return {
    mapRef,
    region,
    view: toViewport(region, size),
    moveTo: (view) => mapRef.current?.moveTo(toRegion(view, size)),
    onSettled: setRegion,
  };
}
