import { joinParts } from "@/lib/text";
import { formatShortTime, type Moment } from "@/lib/time";
import { formatAccuracy, type LengthUnit } from "@/lib/units";

import type { PhotoRecord } from "./model";

export function titleOf(record: PhotoRecord): string {
  return record.title || (record.recovered ? "Recovered photo" : "Untitled photo");
}

export function captionOf(record: PhotoRecord, now: Moment, unit: LengthUnit): string {
  return joinParts([
    record.recovered ? "Time unknown" : formatShortTime(record, now),
    record.accuracyM !== null && formatAccuracy(record.accuracyM, unit),
  ]);
}
