import { fromByteArray, toByteArray } from "base64-js";
import { createStore } from "zustand";

import type { Device } from "@/device/device";
import type { SkiaApi } from "@/device/graphics";
import type { PermissionName, PermissionStatus } from "@/device/permissions";
import { clipboard } from "@/device/phone/clipboard";
import { thumbnails } from "@/device/phone/thumbnails";
import { OUTLINE_MAP } from "@/features/map/outline/OutlineMap";

import { fetchAsset } from "../fetch-asset";
import { PHOTOS } from "../photos";
import { createViewfinder } from "./camera";
import { type Disk, openDisk } from "./disk";
import type { Fault } from "./faults";
import { createCache, createFiles } from "./files";
import { createGraphics } from "./graphics";
import { createScriptedLocation, type ScriptedLocation } from "./location";
import { createScriptedPermissions, type ScriptedPermissions } from "./permissions";
import { createSystem } from "./system";

export interface Controls extends Pick<ScriptedLocation, "setFix" | "setLocationEnabled"> {
  permissions: ScriptedPermissions["statuses"];
  setPermission(name: PermissionName, status: PermissionStatus): void;
  /** A JPEG, as a file or in base64. */
  setPhoto(photo: Blob | string): void;
  setFault(name: Fault, on: boolean): void;
  listFiles(): string[];
  readFile(path: string): Promise<string>;
  reset(): Promise<void>;
}

export interface StandIns {
  device: Device;
  controls: Controls;
  disk: Disk;
}

export async function createStandIns(skia: SkiaApi): Promise<StandIns> {
  const faults = new Set<Fault>();
  const graphics = createGraphics(skia, faults);
  const [disk, trail] = await Promise.all([openDisk(), fetchAsset(PHOTOS.trail)]);
  const scene = createStore(() => ({ photo: trail, uri: URL.createObjectURL(trail) }));
  const { location, setFix, setLocationEnabled } = createScriptedLocation(() => Date.now());
  const { permissions, statuses } = createScriptedPermissions();
  const { system, returnToApp } = createSystem(statuses);
  const files = createFiles(disk, faults);
  const { cache, download } = createCache(disk, faults);

  const device: Device = {
    Viewfinder: createViewfinder(scene, faults),
    location,
    map: OUTLINE_MAP,
    permissions,
    files,
    cache,
    graphics,
    thumbnails,
    photoLibrary: { add: download },
    sharing: { share: download },
    clipboard,
    haptics: { play: () => undefined },
    system,
  };

  const controls: Controls = {
    setFix,
    setLocationEnabled,
    permissions: statuses,
    setPermission(name, status) {
      statuses.setState({ [name]: status });
      returnToApp();
    },
    setPhoto(jpeg) {
      const contents = typeof jpeg === "string" ? new Uint8Array(toByteArray(jpeg)) : jpeg;
      const photo = new Blob([contents], { type: "image/jpeg" });
      scene.setState({ photo, uri: URL.createObjectURL(photo) });
    },
    setFault: (name, on) => void (on ? faults.add(name) : faults.delete(name)),
    listFiles: () => disk.paths().sort(),
    readFile: async (path) => fromByteArray(await files.readBytes(path)),
    async reset() {
      await disk.wipe();
      localStorage.clear();
      window.location.assign("/");
    },
  };

  return { device, controls, disk };
}
