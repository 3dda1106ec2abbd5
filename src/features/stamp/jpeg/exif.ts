import type { Size } from "@/lib/size";
import { formatOffset, wallClock } from "@/lib/time";
import { UNITS_PER_METRE, wholeAccuracy, wholeAltitude } from "@/lib/units";

import { type Disclosure, disclosureOf, type Stamp } from "../lib/disclosure";
import { EXIF_SIGNATURE, headerSegments, MARKER } from "./segments";
import * as tiff from "./tiff";

const IMAGE = {
  description: 0x010e,
  orientation: 0x0112,
  xResolution: 0x011a,
  yResolution: 0x011b,
  resolutionUnit: 0x0128,
  software: 0x0131,
  yCbCrPositioning: 0x0213,
  photoDirectory: 0x8769,
  gpsDirectory: 0x8825,
};
const PHOTO = {
  exifVersion: 0x9000,
  dateTimeOriginal: 0x9003,
  offsetTimeOriginal: 0x9011,
  components: 0x9101,
  flashpixVersion: 0xa000,
  colorSpace: 0xa001,
  width: 0xa002,
  height: 0xa003,
};
const GPS = {
  version: 0x00,
  latitudeRef: 0x01,
  latitude: 0x02,
  longitudeRef: 0x03,
  longitude: 0x04,
  altitudeRef: 0x05,
  altitude: 0x06,
  time: 0x07,
  mapDatum: 0x12,
  date: 0x1d,
  horizontalError: 0x1f,
};

/** Puts the stamp's metadata into a freshly encoded JPEG, in place of its JFIF segment. */
export function withExif(jpeg: Uint8Array, stamp: Stamp, size: Size): Uint8Array {
  const body = [...EXIF_SIGNATURE, ...tiff.encodeTiff(imageTags(stamp, size))];
  const head = [0xff, MARKER.start, 0xff, MARKER.exif, ...tiff.uint16(body.length + 2), ...body];
  const firstKept = headerSegments(jpeg).find(({ marker }) => marker !== MARKER.jfif);
  const rest = jpeg.subarray(firstKept?.offset);

  const result = new Uint8Array(head.length + rest.length);
  result.set(head);
  result.set(rest, head.length);
  return result;
}

function imageTags(stamp: Stamp, size: Size): tiff.Directory {
  const shown = disclosureOf(stamp);
  const gps = gpsTags(stamp, shown);
  return {
    [IMAGE.description]: shown.title === null ? null : tiff.text(shown.title),
    [IMAGE.orientation]: tiff.short(1),
    [IMAGE.xResolution]: tiff.rationals(72),
    [IMAGE.yResolution]: tiff.rationals(72),
    [IMAGE.resolutionUnit]: tiff.short(2),
    [IMAGE.software]: tiff.text("Fixstamp"),
    [IMAGE.yCbCrPositioning]: tiff.short(1),
    [IMAGE.photoDirectory]: { directory: photoTags(stamp, shown, size) },
    [IMAGE.gpsDirectory]: gps && { directory: gps },
  };
}

function photoTags({ shot }: Stamp, { clockOffsetMin }: Disclosure, size: Size): tiff.Directory {
  const tags: tiff.Directory = {
    [PHOTO.exifVersion]: tiff.opaque("0232"),
    [PHOTO.components]: tiff.opaque("\x01\x02\x03\x00"),
    [PHOTO.flashpixVersion]: tiff.opaque("0100"),
    [PHOTO.colorSpace]: tiff.short(1),
    [PHOTO.width]: tiff.long(size.width),
    [PHOTO.height]: tiff.long(size.height),
  };
  if (clockOffsetMin !== null) {
    const { date, time } = wallClock(shot.createdAt, clockOffsetMin);
    tags[PHOTO.dateTimeOriginal] = tiff.text(`${date.replaceAll("-", ":")} ${time}`);
    tags[PHOTO.offsetTimeOriginal] = tiff.text(formatOffset(clockOffsetMin));
  }
  return tags;
}

function gpsTags({ shot, settings }: Stamp, shown: Disclosure): tiff.Directory | null {
  // EXIF has no place for a caveat, so a position that needs one is left out altogether.
  if (shown.position === null || shown.caveat !== null) return null;
  const { lat, lon } = shown.position;
  const { fields, altitudeUnit: unit } = settings;

  const tags: tiff.Directory = {
    [GPS.version]: tiff.bytes(2, 3, 0, 0),
    [GPS.latitudeRef]: tiff.text(lat < 0 ? "S" : "N"),
    [GPS.latitude]: tiff.rationals(...sexagesimal(lat)),
    [GPS.longitudeRef]: tiff.text(lon < 0 ? "W" : "E"),
    [GPS.longitude]: tiff.rationals(...sexagesimal(lon)),
    [GPS.mapDatum]: tiff.text("WGS-84"),
  };
  if (fields.altitude && shot.altitudeM !== null) {
    const shownM = wholeAltitude(shot.altitudeM, unit) / UNITS_PER_METRE[unit];
    tags[GPS.altitudeRef] = tiff.bytes(shownM < 0 ? 1 : 0);
    tags[GPS.altitude] = tiff.rationals(Math.abs(shownM));
  }
  if (fields.accuracy && shot.accuracyM !== null) {
    const shownM = wholeAccuracy(shot.accuracyM, unit) / UNITS_PER_METRE[unit];
    tags[GPS.horizontalError] = tiff.rationals(shownM);
  }
  if (shown.clockOffsetMin !== null && shot.fixTimestamp !== null) {
    const { date, time } = wallClock(shot.fixTimestamp, 0);
    tags[GPS.date] = tiff.text(date.replaceAll("-", ":"));
    tags[GPS.time] = tiff.rationals(...time.split(":").map(Number));
  }
  return tags;
}

/** Degrees, minutes and seconds that equal the stamp's six decimal places exactly. */
function sexagesimal(degrees: number): number[] {
  const microseconds = Math.round(Number(Math.abs(degrees).toFixed(6)) * 1e6) * 3600;
  return [
    Math.floor(microseconds / 3600e6),
    Math.floor(microseconds / 60e6) % 60,
    (microseconds % 60e6) / 1e6,
  ];
}
