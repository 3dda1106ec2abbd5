import { zeroPad } from "../text";
import { MGRS_UNAVAILABLE, toMgrs } from "./mgrs";
import type { Position } from "./position";

export type CoordFormat = "DD" | "DMS" | "MGRS";

export function formatDecimal({ lat, lon }: Position): string {
  return `${decimal(lat)}, ${decimal(lon)}`;
}

export function formatDms({ lat, lon }: Position): string {
  return `${dms(lat, "N", "S")} ${dms(lon, "E", "W")}`;
}

/** Near the poles, where there is no grid reference, MGRS gives way to decimal degrees. */
export function formatPosition(position: Position, format: CoordFormat): string {
  if (format === "DMS") return formatDms(position);
  const grid = format === "MGRS" ? toMgrs(position) : MGRS_UNAVAILABLE;
  return grid === MGRS_UNAVAILABLE ? formatDecimal(position) : grid;
}

function decimal(degrees: number): string {
  const text = degrees.toFixed(6);
  return text === "-0.000000" ? "0.000000" : text;
}

function dms(degrees: number, positive: string, negative: string): string {
  // Rounding once, before the split, carries 59.999" into the minutes and the degrees.
  const centiseconds = Math.round(Math.abs(degrees) * 360_000);
  const whole = Math.floor(centiseconds / 360_000);
  const minutes = zeroPad(Math.floor(centiseconds / 6000) % 60, 2);
  const seconds = ((centiseconds % 6000) / 100).toFixed(2).padStart(5, "0");
  const hemisphere = degrees < 0 && centiseconds > 0 ? negative : positive;
  return `${whole}°${minutes}'${seconds}"${hemisphere}`;
}
