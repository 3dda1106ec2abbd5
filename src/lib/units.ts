export type LengthUnit = "m" | "ft";

export const NOT_AVAILABLE = "n/a";

export const UNITS_PER_METRE: Record<LengthUnit, number> = { m: 1, ft: 3.28084 };

export function wholeAltitude(metres: number, unit: LengthUnit): number {
  return Math.sign(metres) * Math.round(Math.abs(metres) * UNITS_PER_METRE[unit]);
}

/** Rounded up, so that a fix never looks better than it was. */
export function wholeAccuracy(metres: number, unit: LengthUnit): number {
  return Math.ceil(metres * UNITS_PER_METRE[unit]);
}

export function formatAltitude(metres: number | null, unit: LengthUnit): string {
  return metres === null ? NOT_AVAILABLE : `${wholeAltitude(metres, unit)} ${unit}`;
}

export function formatAccuracy(metres: number | null, unit: LengthUnit): string {
  return metres === null ? NOT_AVAILABLE : `±${wholeAccuracy(metres, unit)} ${unit}`;
}

export function formatBytes(bytes: number): string {
  if (bytes >= 1e9) return `${(bytes / 1e9).toFixed(1)} GB`;
  if (bytes >= 1e6) return `${(bytes / 1e6).toFixed(1)} MB`;
  return `${Math.ceil(bytes / 1e3)} kB`;
}
