export const RADIANS_PER_DEGREE = Math.PI / 180;

/** WGS84 degrees, north and east positive. */
export interface Position {
  lat: number;
  lon: number;
}

/** A map's centre and the degrees that it spans. */
export interface Region extends Position {
  latDelta: number;
  lonDelta: number;
}
