import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { type StoreApi, useStore } from "zustand";

import { LocalImage } from "@/components/LocalImage";
import type { Viewfinder } from "@/device/camera";

import type { Fault } from "./faults";

export function createViewfinder(
  scene: StoreApi<{ photo: Blob; uri: string }>,
  faults: ReadonlySet<Fault>,
): Viewfinder {
  return function StillViewfinder({ ref, onReady, onError }) {
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        if (faults.has("camera")) throw new Error("The camera fault is on.");
        return URL.createObjectURL(scene.getState().photo);
      },
    }));
    const start = useEffectEvent(() => (faults.has("camera") ? onError() : onReady()));
    useEffect(() => start(), []);
    return <LocalImage uri={useStore(scene).uri} />;
  };
}
