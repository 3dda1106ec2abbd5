import type { StampSettings } from "@/features/stamp/lib/settings";

import { PHOTOS } from "../photos";
import type { ScriptedFix } from "../stand-ins/location";

export interface Sample {
  photo: number;
  title: string;
  notes: string;
  minutesAgo: number;
  fix: ScriptedFix | null;
  fixAgeMs?: number;
  settings?: Partial<StampSettings>;
}

/** An invented path survey along the Cantabrian coast of Spain. */
export const SAMPLES: Sample[] = [
  {
    photo: PHOTOS.trail,
    title: "North trail washout",
    notes: "Gully about 40 m long and up to 60 cm deep. Needs two water bars before the thaw.",
    minutesAgo: 25,
    fix: { lat: 43.1615, lon: -4.8145, altitudeM: 1862, accuracyM: 4.6, altitudeAccuracyM: 8 },
  },
  {
    photo: PHOTOS.stream,
    title: "Stream crossing",
    notes: "Stepping stones are sound. The handrail post on the east bank is loose.",
    minutesAgo: 170,
    fix: { lat: 43.4562, lon: -5.4391, altitudeM: 96, accuracyM: 12, altitudeAccuracyM: 19 },
    settings: { layout: "bar" },
  },
  {
    photo: PHOTOS.wall,
    title: "North wall crack",
    notes: "Warden's hut. The cladding has split below the window. Two dogs on site.",
    minutesAgo: 315,
    fix: null,
  },
  {
    photo: PHOTOS.summit,
    title: "Summit marker",
    notes: "The plate is readable and firm on its pillar.",
    minutesAgo: 2 * 1440 + 75,
    fix: { lat: 43.3731, lon: -3.4018, altitudeM: 643, accuracyM: 4, altitudeAccuracyM: 6 },
    fixAgeMs: 42_000,
  },
  {
    photo: PHOTOS.ridge,
    title: "Trailhead",
    notes: "The signpost is missing. Room for four cars on the verge.",
    minutesAgo: 3 * 1440 + 200,
    fix: { lat: 43.2894, lon: -4.1312, altitudeM: 412, accuracyM: 5, altitudeAccuracyM: 9 },
    settings: { position: "top", textSize: "L" },
  },
  {
    photo: PHOTOS.meadow,
    title: "Meadow plot 4",
    notes: "Reseeded strip beside the trailhead. Cover is back to about 90%.",
    minutesAgo: 3 * 1440 + 206,
    fix: { lat: 43.28941, lon: -4.13122, altitudeM: 411, accuracyM: 3, altitudeAccuracyM: 7 },
  },
];
