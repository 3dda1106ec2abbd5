import type { ComponentType, Ref } from "react";

export type FlashMode = "off" | "auto" | "on";

export interface Camera {
  /** Resolves with the URI of a full-resolution JPEG in the cache. May never settle. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Camera>;
  flash: FlashMode;
  onReady(): void;
  /** The camera could not start. Mounting it again is the only retry. */
  onError(): void;
}

/** Fills its parent. The camera runs for as long as this is mounted. */
export type Viewfinder = ComponentType<ViewfinderProps>;
