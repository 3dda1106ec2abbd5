import * as v from "valibot";

import type { LocationSample } from "@/device/location";
import { MGRS_UNAVAILABLE, type Position, toMgrs } from "@/lib/geo";
import { joinParts } from "@/lib/text";
import { formatAge } from "@/lib/time";

const FRESH_FOR_MS = 10_000;

const degreesWithin = (limit: number): v.GenericSchema<number | null> =>
  v.nullable(v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit)));

export const FrozenFixSchema = v.object({
  locationStatus: v.picklist(["ok", "stale", "none"]),
  lat: degreesWithin(90),
  lon: degreesWithin(180),
  mgrs: v.nullable(v.string()),
  altitudeM: v.nullable(v.number()),
  altitudeDatum: v.nullable(v.picklist(["ellipsoid", "sea-level"])),
  accuracyM: v.nullable(v.number()),
  altitudeAccuracyM: v.nullable(v.number()),
  fixTimestamp: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  fixAgeMs: v.nullable(v.number()),
  mocked: v.boolean(),
});

/** What the phone knew of its position when the shutter was pressed. */
export type FrozenFix = v.InferOutput<typeof FrozenFixSchema>;

export const NO_FIX: FrozenFix = {
  locationStatus: "none",
  lat: null,
  lon: null,
  mgrs: null,
  altitudeM: null,
  altitudeDatum: null,
  accuracyM: null,
  altitudeAccuracyM: null,
  fixTimestamp: null,
  fixAgeMs: null,
  mocked: false,
};

export function freezeFix({ timestamp, ...measured }: LocationSample, ageMs: number): FrozenFix {
  const mgrs = toMgrs(measured);
  return {
    ...measured,
    locationStatus: ageMs > FRESH_FOR_MS ? "stale" : "ok",
    mgrs: mgrs === MGRS_UNAVAILABLE ? null : mgrs,
    fixTimestamp: new Date(timestamp).toISOString(),
    fixAgeMs: ageMs,
  };
}

export function isLocated<T extends FrozenFix>(fix: T): fix is T & Position {
  return fix.lat !== null && fix.lon !== null;
}

/** The words that must go wherever the position goes. Null for a fix that needs none. */
export function fixCaveat(fix: FrozenFix): string | null {
  if (!isLocated(fix)) return "No location";
  const stale = fix.locationStatus === "stale" && `Stale fix · ${formatAge(fix.fixAgeMs ?? 0)} old`;
  return joinParts([stale, fix.mocked && "Mock location"]) || null;
}
