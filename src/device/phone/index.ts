import type { Device } from "../device";
import type { MapProvider } from "../map";
import { clipboard } from "./clipboard";
import { cache, files } from "./files";
import { graphics } from "./graphics";
import { haptics } from "./haptics";
import { createLocationSource } from "./location";
import { permissions } from "./permissions";
import { PhoneViewfinder } from "./PhoneViewfinder";
import { photoLibrary, sharing } from "./sending";
import { system } from "./system";
import { thumbnails } from "./thumbnails";
import { usableTileMap } from "./TileMap";

export function createPhone({ fallbackMap }: { fallbackMap: MapProvider }): Device {
  return {
    Viewfinder: PhoneViewfinder,
    location: createLocationSource(),
    map: usableTileMap(process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY) ?? fallbackMap,
    permissions,
    files,
    cache,
    graphics,
    thumbnails,
    photoLibrary,
    sharing,
    clipboard,
    haptics,
    system,
  };
}
