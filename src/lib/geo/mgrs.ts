import { zeroPad } from "../text";
import type { Position } from "./position";
import { toUtm } from "./utm";

export const MGRS_UNAVAILABLE = "MGRS n/a";

// X stands twice because that band is 12° tall, where the others are 8°.
const BANDS = "CDEFGHJKLMNPQRSTUVWXX";
const COLUMNS = "ABCDEFGHJKLMNPQRSTUVWXYZ";
const ROWS = "ABCDEFGHJKLMNPQRSTUV";
const SQUARE_M = 100_000;
const SOUTHERN_FALSE_NORTHING = 10_000_000;

/** Names the 1 m square that holds the position, so digits are truncated, never rounded. */
export function toMgrs(position: Position): string {
  const { lat } = position;
  if (lat > 84 || lat < -80) return MGRS_UNAVAILABLE;

  const utm = toUtm(position);
  const easting = Math.floor(utm.easting);
  const northing = Math.floor(utm.northing) + (lat < 0 ? SOUTHERN_FALSE_NORTHING : 0);

  const band = BANDS.charAt(Math.floor(lat / 8) + 10);
  // Column letters repeat every three zones, and even zones start their rows at F.
  const column = COLUMNS.charAt(((utm.zone - 1) % 3) * 8 + Math.floor(easting / SQUARE_M) - 1);
  const firstRow = utm.zone % 2 === 0 ? 5 : 0;
  const row = ROWS.charAt((firstRow + Math.floor(northing / SQUARE_M)) % ROWS.length);

  return [
    zeroPad(utm.zone, 2) + band,
    column + row,
    zeroPad(easting % SQUARE_M, 5),
    zeroPad(northing % SQUARE_M, 5),
  ].join(" ");
}
