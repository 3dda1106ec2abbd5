import type { LocationSample, LocationSource } from "@/device/location";
import type { Position } from "@/lib/geo";

export type ScriptedFix = Position & Partial<LocationSample>;

export const MIDTOWN: ScriptedFix = {
  lat: 40.748433,
  lon: -73.985656,
  altitudeM: 10,
  accuracyM: 5,
};

export interface ScriptedLocation {
  location: LocationSource;
  /** Emits the fix now and every second. Null stops the signal. */
  setFix(fix: ScriptedFix | null): void;
  setLocationEnabled(enabled: boolean): void;
}

export function toSample(fix: ScriptedFix, timestamp: number): LocationSample {
  const unknown = { altitudeM: null, accuracyM: null, altitudeAccuracyM: null };
  return { ...unknown, altitudeDatum: "sea-level", mocked: false, timestamp, ...fix };
}

export function createScriptedLocation(now: () => number): ScriptedLocation {
  const watches = new Set<() => void>();
  let fix: ScriptedFix | null = MIDTOWN;
  let latest: LocationSample | null = null;
  let enabled = true;

  return {
    location: {
      subscribe(onSample) {
        function emit(): void {
          if (!fix || !enabled) return;
          latest = toSample(fix, now());
          onSample(latest);
        }
        const timer = setInterval(emit, 1000);
        watches.add(emit);
        emit();
        return () => {
          clearInterval(timer);
          watches.delete(emit);
        };
      },
      getLatest: () => latest,
      isEnabled: async () => enabled,
    },
    setFix(next) {
      fix = next;
      for (const emit of watches) emit();
    },
    setLocationEnabled: (on) => void (enabled = on),
  };
}
