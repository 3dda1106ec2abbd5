import sharp from "sharp";

import { SMALL_PHOTO } from "../../../../test/memory-device";
import { makeStamp, NO_FIELDS, readExif, stampPhoto } from "../../../../test/stamps";

const exifOf = async (options) =>
  readExif((await stampPhoto(SMALL_PHOTO, makeStamp(options))).jpeg);
const gpsTagsIn = ({ exif }) => Object.keys(exif).filter((tag) => tag.startsWith("GPS"));
const ratio = ([numerator, denominator]) => numerator / denominator;

test("an independent reader finds the fix, the time and the title", async () => {
  const { exif, gps } = await exifOf({ title: "Трещина 裂缝 🧱" });
  expect(gps.Latitude).toBeCloseTo(40.748433, 8);
  expect(gps.Longitude).toBeCloseTo(-73.985656, 8);
  expect(gps.Altitude).toBe(10);
  expect(ratio(exif.GPSHPositioningError.value)).toBe(5);
  expect(exif).toMatchObject({
    GPSMapDatum: { description: "WGS-84" },
    GPSDateStamp: { description: "2027:01:07" },
    GPSTimeStamp: { description: "19:32:08" },
    DateTimeOriginal: { description: "2027:01:07 14:32:08" },
    OffsetTimeOriginal: { description: "-05:00" },
    ImageDescription: { description: "Трещина 裂缝 🧱" },
    Orientation: { value: 1 },
  });
});

test.each([
  { lat: -33.865143, lon: 151.2099, altitudeM: -428 },
  { lat: 0, lon: 0, altitudeM: 0 },
  { lat: 89.999999, lon: -179.999999, altitudeM: 8849 },
])("$lat, $lon at $altitudeM m reads back", async (fix) => {
  const { gps } = await exifOf({ fix });
  expect(gps).toMatchObject({
    Latitude: expect.closeTo(fix.lat, 8),
    Longitude: expect.closeTo(fix.lon, 8),
    Altitude: fix.altitudeM,
  });
});

test("metadata is no more precise than the stamp", async () => {
  const { exif, gps } = await exifOf({
    fix: { lat: 40.74843349, altitudeM: 10.4, accuracyM: 4.2 },
  });
  expect(gps).toMatchObject({ Latitude: expect.closeTo(40.748433, 9), Altitude: 10 });
  expect(ratio(exif.GPSHPositioningError.value)).toBe(5);
});

test.each([
  ["a stale fix", { ageMs: 10_001 }],
  ["a mocked fix", { fix: { mocked: true } }],
  ["no fix", { fix: null }],
  ["hidden coordinates", { fields: { latlon: false, mgrs: false } }],
  ["a stamp whose only coordinate reads n/a", { fix: { lat: 86 }, fields: { latlon: false } }],
])("%s writes no GPS block", async (_, options) => {
  expect(gpsTagsIn(await exifOf(options))).toEqual([]);
});

test.each([
  [{ title: false }, ["ImageDescription"]],
  [{ altitude: false }, ["GPSAltitude", "GPSAltitudeRef"]],
  [{ accuracy: false }, ["GPSHPositioningError"]],
  [
    { localTime: false, utc: false },
    ["DateTimeOriginal", "GPSDateStamp", "GPSTimeStamp", "OffsetTimeOriginal"],
  ],
])("%j leaves out %j", async (fields, missing) => {
  const [all, fewer] = [await exifOf(), await exifOf({ fields })];
  expect(
    Object.keys(all.exif)
      .filter((tag) => !(tag in fewer.exif))
      .sort(),
  ).toEqual(missing);
});

test("with only UTC shown, the time zone stays hidden", async () => {
  expect((await exifOf({ fields: { localTime: false } })).exif).toMatchObject({
    DateTimeOriginal: { description: "2027:01:07 19:32:08" },
    OffsetTimeOriginal: { description: "+00:00" },
  });
});

test("nothing is carried over from the original", async () => {
  const tagged = await sharp(SMALL_PHOTO)
    .withExif({
      IFD0: { Make: "Telltale" },
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" },
    })
    .toBuffer();
  expect(gpsTagsIn(readExif(tagged))).toContain("GPSLatitude");

  const { jpeg } = await stampPhoto(tagged, makeStamp({ fields: NO_FIELDS }));
  expect(gpsTagsIn(readExif(jpeg))).toEqual([]);
  expect(jpeg.includes("Telltale")).toBe(false);
});
