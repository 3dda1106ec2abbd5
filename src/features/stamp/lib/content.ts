import { isLocated } from "@/features/fix/lib/frozen-fix";
import { formatPosition } from "@/lib/geo";
import { formatLocalTime, formatUtc } from "@/lib/time";
import { formatAccuracy, formatAltitude, NOT_AVAILABLE } from "@/lib/units";

import { disclosureOf, type Stamp } from "./disclosure";

export interface Cell {
  label: string;
  value: string;
}

/** The words on a stamp, before they have a place. */
export interface StampContent {
  title: string | null;
  caveat: string | null;
  cells: Cell[];
}

export function stampContent(stamp: Stamp): StampContent {
  const { title, caveat } = disclosureOf(stamp);
  const cells = [...positionCells(stamp), ...timeCells(stamp)].filter((cell) => cell !== false);
  return { title, caveat, cells };
}

/** The stamp's words for a screen reader. */
export function readAloud(stamp: Stamp): string {
  const { title, caveat, cells } = stampContent(stamp);
  const lines = [title, caveat, ...cells.map(({ label, value }) => `${label} ${value}`)];
  return lines.filter(Boolean).join(". ");
}

function positionCells({ shot, settings }: Stamp): (Cell | false)[] {
  if (!isLocated(shot)) return [];
  const { fields, coordFormat, altitudeUnit: unit } = settings;
  const latlonAsGrid = fields.latlon && coordFormat === "MGRS" && shot.mgrs !== null;
  const latlonAsDegrees = fields.latlon && !latlonAsGrid;
  return [
    latlonAsDegrees && { label: "Lat, lon", value: formatPosition(shot, coordFormat) },
    (fields.mgrs || latlonAsGrid) && { label: "MGRS", value: shot.mgrs ?? NOT_AVAILABLE },
    fields.altitude && { label: "GPS altitude", value: formatAltitude(shot.altitudeM, unit) },
    fields.accuracy && { label: "Accuracy", value: formatAccuracy(shot.accuracyM, unit) },
  ];
}

function timeCells({ shot, settings: { fields } }: Stamp): (Cell | false)[] {
  if (shot.recovered) {
    return [(fields.localTime || fields.utc) && { label: "Time", value: NOT_AVAILABLE }];
  }
  return [
    fields.localTime && { label: "Local", value: formatLocalTime(shot) },
    fields.utc && { label: "UTC", value: formatUtc(shot.createdAt) },
  ];
}
