import { MIDTOWN, type ScriptedFix } from "../stand-ins/location";

export const PLACES: Record<string, ScriptedFix | null> = {
  "New York": MIDTOWN,
  "Picos de Europa": { lat: 43.1615, lon: -4.8145, altitudeM: 1862, accuracyM: 4.2 },
  "Sydney, among towers": { lat: -33.865143, lon: 151.2099, altitudeM: 28, accuracyM: 32 },
  "Kathmandu, indoors": { lat: 27.7172, lon: 85.324, accuracyM: 140 },
  "Dead Sea shore": { lat: 31.459, lon: 35.399, altitudeM: -428, accuracyM: 6 },
  "Taveuni, at 180°": { lat: -16.8, lon: 179.9995, altitudeM: 42, accuracyM: 7 },
  "Arctic ice": { lat: 86.5, lon: 12.25, altitudeM: 2, accuracyM: 9 },
  "Faked by another app": { ...MIDTOWN, mocked: true },
  "Signal lost": null,
};
