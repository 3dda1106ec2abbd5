// The big-endian TIFF structure that EXIF is stored in (CIPA DC-008, section 4.6.2).

interface Value {
  type: number;
  count: number;
  bytes: number[];
}

/** Tags with their values. A tag can also point to another directory, and null leaves it out. */
export interface Directory {
  [tag: number]: Value | { directory: Directory } | null;
}

const ENTRY_SIZE = 12;
const HEADER = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];

export const uint16 = (value: number): number[] => [(value >>> 8) & 0xff, value & 0xff];
const uint32 = (value: number): number[] => [...uint16(value >>> 16), ...uint16(value)];
const utf8 = (value: string): number[] => Array.from(new TextEncoder().encode(value));
const byteValue = (type: number, bytes: number[]): Value => ({ type, count: bytes.length, bytes });

export const bytes = (...values: number[]): Value => byteValue(1, values);
export const text = (value: string): Value => byteValue(2, [...utf8(value), 0]);
export const short = (value: number): Value => ({ type: 3, count: 1, bytes: uint16(value) });
export const long = (value: number): Value => ({ type: 4, count: 1, bytes: uint32(value) });
export const opaque = (value: string): Value => byteValue(7, utf8(value));

/** Each value is stored to four decimal places, or exactly when it is whole. */
export function rationals(...values: number[]): Value {
  const fraction = (value: number): number[] => {
    const denominator = Number.isInteger(value) || value > 400_000 ? 1 : 10_000;
    return [...uint32(Math.round(value * denominator)), ...uint32(denominator)];
  };
  return { type: 5, count: values.length, bytes: values.flatMap(fraction) };
}

export function encodeTiff(root: Directory): number[] {
  return [...HEADER, ...encodeDirectory(root, HEADER.length)];
}

function encodeDirectory(directory: Directory, start: number): number[] {
  // An object lists its integer keys in ascending order, which is the order that TIFF requires.
  const fields = Object.keys(directory).flatMap((tag) => {
    const field = directory[Number(tag)];
    return field ? [{ tag: Number(tag), field }] : [];
  });
  const overflowStart = start + 2 + fields.length * ENTRY_SIZE + 4;
  const overflow: number[] = [];

  const entries = fields.flatMap(({ tag, field }) => {
    const address = overflowStart + overflow.length;
    const value = "directory" in field ? long(address) : field;
    const fitsInline = value.bytes.length <= 4;
    if ("directory" in field) overflow.push(...encodeDirectory(field.directory, address));
    if (!fitsInline) overflow.push(...value.bytes);
    if (overflow.length % 2 === 1) overflow.push(0);
    const slot = fitsInline ? [...value.bytes, 0, 0, 0].slice(0, 4) : uint32(address);
    return [...uint16(tag), ...uint16(value.type), ...uint32(value.count), ...slot];
  });

  return [...uint16(fields.length), ...entries, ...uint32(0), ...overflow];
}
