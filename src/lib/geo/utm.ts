import { type Position, RADIANS_PER_DEGREE } from "./position";

// Equation numbers refer to C. F. F. Karney, "Transverse Mercator with an accuracy of a few
// nanometers", Journal of Geodesy 85 (2011). Lengths are in metres.

const EQUATORIAL_RADIUS = 6_378_137;
const FLATTENING = 1 / 298.257223563;
const CENTRAL_SCALE = 0.9996;
const FALSE_EASTING = 500_000;

const eccentricity = Math.sqrt(FLATTENING * (2 - FLATTENING));
const n = FLATTENING / (2 - FLATTENING);

// Equation 14.
const rectifyingRadius =
  (EQUATORIAL_RADIUS / (1 + n)) * (1 + n ** 2 / 4 + n ** 4 / 64 + n ** 6 / 256);

// Equation 35. Row j holds the coefficients of n^j up to n^6.
const ALPHA = [
  [1 / 2, -2 / 3, 5 / 16, 41 / 180, -127 / 288, 7891 / 37800],
  [13 / 48, -3 / 5, 557 / 1440, 281 / 630, -1983433 / 1935360],
  [61 / 240, -103 / 140, 15061 / 26880, 167603 / 181440],
  [49561 / 161280, -179 / 168, 6601661 / 7257600],
  [34729 / 80640, -3418889 / 1995840],
  [212378941 / 319334400],
].map((row, j) => row.reduce((sum, factor, k) => sum + factor * n ** (j + k + 1), 0));

export interface Utm {
  zone: number;
  easting: number;
  /** From the equator, negative to its south: no false northing is added. */
  northing: number;
}

/** Valid from 80°S to 84°N. */
export function toUtm({ lat, lon }: Position): Utm {
  const wrappedLon = lon === 180 ? -180 : lon;
  const zone = zoneAt(lat, wrappedLon);
  const phi = lat * RADIANS_PER_DEGREE;
  const lambda = (wrappedLon - (zone * 6 - 183)) * RADIANS_PER_DEGREE;

  // Equations 7 to 9: the tangent of the conformal latitude.
  const tau = Math.tan(phi);
  const sigma = Math.sinh(eccentricity * Math.atanh(eccentricity * Math.sin(phi)));
  const tauPrime = tau * Math.hypot(1, sigma) - sigma * Math.hypot(1, tau);

  // Equation 10: the spherical projection.
  const xiPrime = Math.atan2(tauPrime, Math.cos(lambda));
  const etaPrime = Math.asinh(Math.sin(lambda) / Math.hypot(tauPrime, Math.cos(lambda)));

  // Equation 11: Krüger's series carries it to the ellipsoid.
  let xi = xiPrime;
  let eta = etaPrime;
  ALPHA.forEach((alpha, index) => {
    const twoJ = 2 * (index + 1);
    xi += alpha * Math.sin(twoJ * xiPrime) * Math.cosh(twoJ * etaPrime);
    eta += alpha * Math.cos(twoJ * xiPrime) * Math.sinh(twoJ * etaPrime);
  });

  // Equation 13.
  const scale = CENTRAL_SCALE * rectifyingRadius;
  return { zone, easting: FALSE_EASTING + scale * eta, northing: scale * xi };
}

function zoneAt(lat: number, lon: number): number {
  const inWesternNorway = lat >= 56 && lat < 64 && lon >= 3 && lon < 6;
  if (inWesternNorway) return 32;
  // Svalbard has only the odd zones 31 to 37, which meet at 9°, 21° and 33° east.
  const inSvalbard = lat >= 72 && lon >= 0 && lon < 42;
  if (inSvalbard) return 31 + 2 * Math.floor((lon + 3) / 12);
  return Math.floor(lon / 6) + 31;
}
