import { FixstampError } from "@/lib/errors";
import type { Size } from "@/lib/size";

import { EXIF_SIGNATURE, headerSegments, MARKER, type Segment, viewOf } from "./segments";

const MAX_PIXELS = 110_000_000;
// Baseline, extended and progressive frames.
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const ORIENTATION_TAG = 0x0112;

/**
 * The upright size of a photo that can be stamped, found without decoding it. Throws for one that
 * cannot: Skia would draw half a file without complaint, and run out of memory on a huge one.
 */
export function inspectJpeg(jpeg: Uint8Array): Size {
  const segments = headerSegments(jpeg);
  const frame = segments.find(({ marker }) => FRAME_MARKERS.includes(marker));
  if (!frame || frame.body.length < 5 || !hasEnd(jpeg, segments)) {
    throw new FixstampError("photo-damaged");
  }

  const height = viewOf(frame.body).getUint16(1);
  const width = viewOf(frame.body).getUint16(3);
  if (width * height === 0) throw new FixstampError("photo-damaged");
  if (width * height > MAX_PIXELS) throw new FixstampError("photo-too-large");
  return liesOnItsSide(segments) ? { width: height, height: width } : { width, height };
}

/** Some cameras append data after the end marker, and an EXIF thumbnail has an end of its own. */
function hasEnd(jpeg: Uint8Array, segments: Segment[]): boolean {
  const pixels = jpeg.subarray(segments.at(-1)?.offset);
  let at = pixels.lastIndexOf(MARKER.end);
  while (at > 0 && pixels[at - 1] !== 0xff) at = pixels.lastIndexOf(MARKER.end, at - 1);
  return at > 0;
}

function liesOnItsSide(segments: Segment[]): boolean {
  const exif = segments.find(
    ({ marker, body }) => marker === MARKER.exif && EXIF_SIGNATURE.every((b, i) => body[i] === b),
  );
  const tiff = exif && viewOf(exif.body.subarray(EXIF_SIGNATURE.length));
  if (!tiff || tiff.byteLength < 8) return false;

  const littleEndian = tiff.getUint16(0) === 0x4949;
  // Broken metadata must not cost the photo, so a read past its end gives 0.
  const short = (at: number): number =>
    at + 2 <= tiff.byteLength ? tiff.getUint16(at, littleEndian) : 0;

  const directory = tiff.getUint32(4, littleEndian);
  for (let index = 0; index < short(directory); index++) {
    const entry = directory + 2 + index * 12;
    if (short(entry) === ORIENTATION_TAG) return [5, 6, 7, 8].includes(short(entry + 8));
  }
  return false;
}
