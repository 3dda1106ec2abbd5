import { fixCaveat, type FrozenFix, isLocated } from "@/features/fix/lib/frozen-fix";
import type { Position } from "@/lib/geo";
import { toSingleLine } from "@/lib/text";
import type { Moment } from "@/lib/time";

import type { StampSettings } from "./settings";

/** The facts of one press of the shutter. They never change. */
export interface Shot extends Moment, FrozenFix {
  /** The photo outlived its record, so its moment is when it was found, not when it was taken. */
  recovered: boolean;
}

export interface Stamp {
  shot: Shot;
  title: string;
  settings: StampSettings;
}

/** What a stamp gives away. Its metadata and its file name may say this much and no more. */
export interface Disclosure {
  title: string | null;
  position: Position | null;
  caveat: string | null;
  /** The clock that the time is told on: 0 when only UTC shows, null when no time does. */
  clockOffsetMin: number | null;
}

export function disclosureOf({ shot, title, settings: { fields } }: Stamp): Disclosure {
  const showsCoordinates = fields.latlon || (fields.mgrs && shot.mgrs !== null);
  const showsFix = fields.latlon || fields.mgrs || fields.altitude || fields.accuracy;
  const showsTime = (fields.localTime || fields.utc) && !shot.recovered;
  const clockOffsetMin = fields.localTime ? shot.tzOffsetMin : 0;
  return {
    title: (fields.title && toSingleLine(title)) || null,
    position: showsCoordinates && isLocated(shot) ? { lat: shot.lat, lon: shot.lon } : null,
    caveat: showsFix ? fixCaveat(shot) : null,
    clockOffsetMin: showsTime ? clockOffsetMin : null,
  };
}
