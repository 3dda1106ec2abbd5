import { isLocated } from "@/features/fix/lib/frozen-fix";
import type { PhotoRecord } from "@/features/records/lib/model";
import { formatDecimal, formatDms, MGRS_UNAVAILABLE } from "@/lib/geo";
import { joinParts } from "@/lib/text";
import { formatLocalTime, formatUtc, wallClock } from "@/lib/time";
import { formatAccuracy, formatAltitude, NOT_AVAILABLE } from "@/lib/units";

export interface Fact {
  label: string;
  value: string;
  note?: string;
  /** The name of the button that copies the value. */
  copyAs?: string;
}

const DATUM_NAMES = { ellipsoid: "Above the WGS84 ellipsoid", "sea-level": "Above sea level" };

export function positionFacts(record: PhotoRecord): Fact[] {
  if (!isLocated(record)) return [];
  const { mgrs, altitudeM, altitudeDatum, altitudeAccuracyM, accuracyM } = record;
  const altitudeNote = joinParts([
    altitudeM !== null && altitudeDatum && DATUM_NAMES[altitudeDatum],
    altitudeM !== null && altitudeAccuracyM !== null && formatAccuracy(altitudeAccuracyM, "m"),
  ]);
  return [
    { label: "Decimal degrees", value: formatDecimal(record), copyAs: "Copy decimal degrees" },
    { label: "DMS", value: formatDms(record), copyAs: "Copy DMS" },
    { label: "MGRS", value: mgrs ?? MGRS_UNAVAILABLE, copyAs: mgrs ? "Copy MGRS" : undefined },
    { label: "GPS altitude", value: inBothUnits(altitudeM, formatAltitude), note: altitudeNote },
    { label: "Accuracy", value: inBothUnits(accuracyM, formatAccuracy) },
  ];
}

export function timeFacts(record: PhotoRecord): Fact[] {
  if (record.recovered) {
    return [
      { label: "Taken", value: NOT_AVAILABLE },
      { label: "Recovered", value: formatLocalTime(record) },
    ];
  }
  return [
    { label: "Local time", value: formatLocalTime(record), note: record.tzName },
    { label: "UTC", value: formatUtc(record.createdAt) },
    ...(record.fixTimestamp
      ? [{ label: "Time of fix", value: formatUtc(record.fixTimestamp) }]
      : []),
  ];
}

export function fileFacts({ width, height, exportedToLibrary }: PhotoRecord): Fact[] {
  return [
    { label: "Original size", value: width > 0 ? `${width} × ${height} px` : NOT_AVAILABLE },
    { label: "In your photo library", value: exportedToLibrary ? "Yes" : "No" },
  ];
}

export function byline({ recovered, createdAt, tzOffsetMin, tzName }: PhotoRecord): string {
  if (recovered) return "Time unknown";
  const { date, time } = wallClock(createdAt, tzOffsetMin);
  return joinParts([`${date} ${time}`, tzName]);
}

function inBothUnits(metres: number | null, format: typeof formatAltitude): string {
  return metres === null ? NOT_AVAILABLE : `${format(metres, "m")} / ${format(metres, "ft")}`;
}
