import type { ComponentType, ReactNode, Ref } from "react";

import type { Position, Region } from "@/lib/geo";
import type { Size } from "@/lib/size";

/** One photo, or a cluster of them. */
export interface MapPin extends Position {
  key: string;
  label: string;
  count: number;
  thumbUri: string | null;
  selected: boolean;
}

export interface MapHandle {
  moveTo(region: Region): void;
}

export interface MapViewProps {
  ref: Ref<MapHandle>;
  size: Size;
  initialRegion: Region;
  pins: MapPin[];
  /** Where the phone is, while the user wants to see it. */
  here: (Position & { accuracyM: number | null }) | null;
  /** How many points at the bottom lie under a card. */
  coveredBelow: number;
  /** The marker for a cluster, on a map that cannot draw photos as pins. */
  renderCluster(pin: MapPin): ReactNode;
  /** After every gesture and every `moveTo`. */
  onRegionSettled(region: Region): void;
  onPinPress(key: string): void;
  onMapPress(): void;
  /** The user cannot reach the pins on this map, so the tile-free one has to take over. */
  onUnavailable(): void;
}

/** Draws a region and its pins. Clustering, selection and the callout belong to the screen. */
export interface MapProvider {
  View: ComponentType<MapViewProps>;
  hasTiles: boolean;
}
