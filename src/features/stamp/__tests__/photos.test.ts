import { readFileSync } from "node:fs";

import sharp from "sharp";

import { crop, difference, plainPhoto } from "../../../../test/pixels";
import { makeStamp, stampPhoto } from "../../../../test/stamps";
import { inspectJpeg } from "../jpeg/inspect";

const RIDGE = readFileSync("dev/photos/ridge.jpg");
const ridge = (width, height) => sharp(RIDGE).resize(width, height);

async function expectWholeUnderBar(photo, position = "bottom") {
  const { width, height } = (await sharp(photo).metadata()).autoOrient;
  const { jpeg } = await stampPhoto(photo, makeStamp({ layout: "bar", position }));
  const output = await sharp(jpeg).metadata();
  expect(output).toMatchObject({ width, orientation: 1 });
  expect(output.height).toBeGreaterThan(height);
  const y = position === "top" ? output.height - height : 0;
  expect(
    await difference(crop(jpeg, { x: 0, y, width, height }), sharp(photo).autoOrient()),
  ).toBeLessThan(3);
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  "EXIF orientation %i comes out upright",
  async (orientation) => {
    await expectWholeUnderBar(
      await ridge(640, 480).withMetadata({ orientation }).jpeg().toBuffer(),
    );
  },
);

test.each([
  ["portrait", () => ridge(900, 1200).jpeg()],
  ["16:9", () => ridge(1920, 1080).jpeg()],
  ["odd-sized", () => ridge(641, 479).jpeg()],
  ["progressive", () => ridge(800, 600).jpeg({ progressive: true })],
  ["greyscale", () => ridge(800, 600).toColourspace("b-w").jpeg()],
  ["50 MP", () => ridge(8160, 6120).jpeg()],
])("a %s photo keeps its pixels", async (_, make) => {
  await expectWholeUnderBar(await make().toBuffer());
});

test("a bar at the top moves the photo down, whole", () => expectWholeUnderBar(RIDGE, "top"));

test("an overlay keeps the size, and the output has libjpeg's tables for quality 92", async () => {
  const { jpeg } = await stampPhoto(RIDGE, makeStamp());
  expect(await sharp(jpeg).metadata()).toMatchObject({ width: 1600, height: 1200 });
  const firstTable = (file) => [
    ...file.subarray(file.indexOf("ffdb0043", 0, "hex")).subarray(5, 69),
  ];
  expect(firstTable(jpeg)).toHaveLength(64);
  expect(firstTable(jpeg)).toEqual(
    firstTable(await ridge(64, 48).jpeg({ quality: 92 }).toBuffer()),
  );
});

test.each([
  ["cut in half", RIDGE.subarray(0, RIDGE.length / 2)],
  ["missing its last byte", RIDGE.subarray(0, -1)],
  ["cut inside its header", RIDGE.subarray(0, 100)],
  ["empty", Buffer.alloc(0)],
  ["not a JPEG", Buffer.from("not a photo at all")],
])("a file that is %s is refused", (_, file) => {
  expect(() => inspectJpeg(file)).toThrow("incomplete or damaged");
});

test("data that a camera appends after the image is no damage", () => {
  expect(inspectJpeg(Buffer.concat([RIDGE, Buffer.from("motion clip")]))).toEqual({
    width: 1600,
    height: 1200,
  });
});

test("108 MP is accepted and 120 MP is refused", async () => {
  expect(inspectJpeg(await plainPhoto(12_000, 9000))).toEqual({ width: 12_000, height: 9000 });
  const tooLarge = await plainPhoto(12_000, 10_000);
  expect(() => inspectJpeg(tooLarge)).toThrow("over 110 megapixels");
});
