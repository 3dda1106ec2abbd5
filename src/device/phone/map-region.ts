import { Platform } from "react-native";
import type { Region as NativeRegion } from "react-native-maps";

import { clamp } from "@/lib/clamp";
import type { Region } from "@/lib/geo";
import { latitudeAt, northingOf } from "@/lib/geo/mercator";

// Both base maps end here.
const LAST_LATITUDE = 85;

/**
 * A thin strip across the middle. The map fits it by its width, which gives the same centre and
 * zoom on both systems, and no span past a pole, which iOS throws on.
 */
export function toNativeRegion({ lat, lon, latDelta, lonDelta }: Region): NativeRegion {
  return {
    latitude: clamp(lat, -LAST_LATITUDE, LAST_LATITUDE),
    longitude: lon,
    latitudeDelta: latDelta / 100,
    // At 360° the strip's two ends would meet, and Android would read it as no width at all.
    longitudeDelta: Math.min(lonDelta, 359),
  };
}

export function fromNativeRegion({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: NativeRegion): Region {
  // Android reports the mean of the edges' latitudes, and a negative width across 180°.
  const [north, south] = [latitude + latitudeDelta / 2, latitude - latitudeDelta / 2];
  const middle = latitudeAt((northingOf(north) + northingOf(south)) / 2);
  return {
    lat: Platform.OS === "android" ? middle : latitude,
    lon: longitude,
    latDelta: latitudeDelta,
    lonDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}
