import { Mutex } from "async-mutex";
import * as Location from "expo-location";
import { Platform } from "react-native";

import type { LocationSample, LocationSource } from "../location";

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Without these two, Android can stay silent for as long as the user stands still.
  distanceInterval: 0,
  timeInterval: 1000,
  // Satellites are enough, and declining the dialog about network location would end the watch.
  mayShowUserSettingsDialog: false,
};

export function createLocationSource(): LocationSource {
  let latest: LocationSample | null = null;
  // iOS keeps its watches in an unlocked table, so a start and a stop must never overlap.
  const inTurn = new Mutex();

  return {
    subscribe(onSample, onError) {
      let stopped = false;
      const fail = (): void => void (stopped || onError());
      const deliver = (reading: Location.LocationObject): void => {
        const sample = stopped ? null : toSample(reading);
        if (!sample) return;
        latest = sample;
        onSample(sample);
      };
      const started = inTurn
        .runExclusive(() => Location.watchPositionAsync(WATCH_OPTIONS, deliver, fail))
        .catch(fail);
      return () => {
        stopped = true;
        void inTurn.runExclusive(async () => (await started)?.remove());
      };
    },
    getLatest: () => latest,
    isEnabled: () => Location.hasServicesEnabledAsync(),
  };
}

/** For a value that it does not know, Android reports 0 and iOS a negative accuracy. */
function toSample({ coords, timestamp, mocked }: Location.LocationObject): LocationSample | null {
  if (coords.accuracy !== null && coords.accuracy < 0) return null;
  const isIos = Platform.OS === "ios";
  const altitudeAccuracyM = positiveOrNull(coords.altitudeAccuracy);
  const knowsAltitude = altitudeAccuracyM !== null || (!isIos && coords.altitude !== 0);
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    altitudeM: knowsAltitude ? (coords.altitude ?? null) : null,
    accuracyM: positiveOrNull(coords.accuracy),
    altitudeAccuracyM,
    altitudeDatum: isIos ? "sea-level" : "ellipsoid",
    mocked: mocked === true,
    timestamp: Math.round(timestamp),
  };
}

function positiveOrNull(value: number | null): number | null {
  return value !== null && value > 0 ? value : null;
}
