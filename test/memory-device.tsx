import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { Text } from "react-native";

import { createScriptedLocation } from "../dev/stand-ins/location";
import { createScriptedPermissions } from "../dev/stand-ins/permissions";
import { graphics } from "./graphics";
import { ListMap } from "./ListMap";
import { createMemoryDisk } from "./memory-disk";

export const SMALL_PHOTO = readFileSync("test/fixtures/small.jpg");

/** A whole device in memory, and the handles by which a test plays the phone. */
export function createMemoryPhone(disk = createMemoryDisk()) {
  const { location, setFix, setLocationEnabled } = createScriptedLocation(() => Date.now());
  const { permissions, statuses } = createScriptedPermissions();
  const activeListeners = new Set();

  const intoCache = (folder, bytes) => {
    const uri = `${folder}/${randomUUID()}.jpg`;
    disk.cached.set(uri, bytes);
    return uri;
  };
  const receiveInto = (list) => async (uri) =>
    void list.push({ name: uri.replace("scratch/", ""), jpeg: disk.cached.get(uri) });

  function Viewfinder({ ref, flash, onReady }) {
    useImperativeHandle(ref, () => phone.camera);
    const notifyReady = useEffectEvent(onReady);
    useEffect(() => {
      phone.cameraMountCount += 1;
      notifyReady();
    }, []);
    return <Text>{`Camera running, flash ${flash}`}</Text>;
  }

  const [shared, exported, copied, cues] = [[], [], [], []];
  const phone = {
    disk,
    shared,
    exported,
    copied,
    cues,
    setFix,
    setLocationEnabled,
    photo: SMALL_PHOTO,
    camera: { takePhoto: async () => intoCache("Camera", phone.photo) },
    cameraMountCount: 0,
    permissions: statuses,
    setActive: (active) => activeListeners.forEach((listener) => listener(active)),
    device: {
      Viewfinder,
      location,
      map: { View: ListMap, hasTiles: true },
      permissions,
      files: disk.files,
      cache: disk.cache,
      graphics,
      thumbnails: { make: async () => intoCache("ImageManipulator", SMALL_PHOTO) },
      photoLibrary: { add: receiveInto(exported) },
      sharing: { share: receiveInto(shared) },
      clipboard: { copy: async (text) => void copied.push(text) },
      haptics: { play: (cue) => void cues.push(cue) },
      system: {
        now: () => Date.now(),
        newId: randomUUID,
        openSettings: jest.fn(async () => undefined),
        onActiveChange(listener) {
          activeListeners.add(listener);
          return () => void activeListeners.delete(listener);
        },
      },
    },
  };
  return phone;
}
