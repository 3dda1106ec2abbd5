import { clamp } from "../clamp";
import { RADIANS_PER_DEGREE } from "./position";

/** Beyond the usual 85°, so that photos from near the poles still have a place on a map. */
const MAX_MAP_LAT = 89.9;

export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

export function limitLatitude(lat: number): number {
  return clamp(lat, -MAX_MAP_LAT, MAX_MAP_LAT);
}

/** Spherical Mercator (Snyder 1987, equation 7-2a), in degrees of longitude. */
export function northingOf(lat: number): number {
  return Math.atanh(Math.sin(limitLatitude(lat) * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** The inverse of `northingOf` (Snyder 1987, equation 7-4a). */
export function latitudeAt(northing: number): number {
  return Math.atan(Math.sinh(northing * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}
