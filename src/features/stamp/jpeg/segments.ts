import { FixstampError } from "@/lib/errors";

export const MARKER = { start: 0xd8, end: 0xd9, scan: 0xda, jfif: 0xe0, exif: 0xe1 } as const;

/** "Exif" and two zero bytes open the segment that holds EXIF. */
export const EXIF_SIGNATURE = [0x45, 0x78, 0x69, 0x66, 0, 0];

export interface Segment {
  marker: number;
  /** Where the marker stands in the file. */
  offset: number;
  body: Uint8Array;
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** A JPEG's segments, up to and including the header of its first scan (ITU-T T.81, B.1). */
export function headerSegments(jpeg: Uint8Array): Segment[] {
  const segments: Segment[] = [];
  const view = viewOf(jpeg);
  const isJpeg = jpeg[0] === 0xff && jpeg[1] === MARKER.start;
  let offset = 2;
  while (isJpeg && jpeg[offset] === 0xff && offset + 4 <= jpeg.length) {
    const marker = view.getUint8(offset + 1);
    if (marker === 0xff) {
      offset += 1; // Any marker may be padded with fill bytes.
      continue;
    }
    const next = offset + 2 + view.getUint16(offset + 2);
    segments.push({ marker, offset, body: jpeg.subarray(offset + 4, next) });
    if (marker === MARKER.scan) return segments;
    offset = next;
  }
  throw new FixstampError("photo-damaged");
}
