import { createRequiredContext } from "@/lib/required-context";

import type { Viewfinder } from "./camera";
import type { Cache, Files } from "./files";
import type { Graphics, Thumbnails } from "./graphics";
import type { LocationSource } from "./location";
import type { MapProvider } from "./map";
import type { Clipboard, Haptics, PhotoLibrary, Sharing } from "./outputs";
import type { Permissions } from "./permissions";
import type { System } from "./system";

/** Everything the app needs from the phone. An entry point hands one in. */
export interface Device {
  Viewfinder: Viewfinder;
  location: LocationSource;
  map: MapProvider;
  permissions: Permissions;
  files: Files;
  cache: Cache;
  graphics: Graphics;
  thumbnails: Thumbnails;
  photoLibrary: PhotoLibrary;
  sharing: Sharing;
  clipboard: Clipboard;
  haptics: Haptics;
  system: System;
}

export const [DeviceContext, useDevice] = createRequiredContext<Device>("Device");
