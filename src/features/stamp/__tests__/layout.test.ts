import * as fc from "fast-check";

import { makeStamp, NO_FIELDS, stamper } from "../../../../test/stamps";
import { stampContent } from "../lib/content";
import { LINE } from "../lib/text-run";

const FOUR_BY_THREE = { width: 4000, height: 3000 };
const HARD_TITLES = [
  "W".repeat(80),
  "Щ".repeat(80),
  "裂".repeat(80),
  "🧱".repeat(80),
  "شرخ في الجدار ".repeat(5),
  "Wide words ".repeat(7),
];

const layOut = async (options, size = FOUR_BY_THREE) =>
  (await stamper.prepare(makeStamp(options), size)).layout;
const coverage = ({ plate }) => (plate.width * plate.height) / (4000 * 3000);

const between = (min, max) => fc.double({ min, max, noNaN: true });
const anyStamp = fc.record({
  title: fc.oneof(fc.constantFrom(...HARD_TITLES), fc.string({ maxLength: 80 })),
  fix: fc.option(
    fc.record({
      lat: between(-90, 90),
      lon: between(-180, 180),
      altitudeM: fc.option(between(-430, 15_000)),
      accuracyM: fc.option(between(0.1, 150_000)),
      mocked: fc.boolean(),
    }),
  ),
  ageMs: fc.constantFrom(0, 119_000, 9e9),
  fields: fc.record(
    Object.fromEntries(Object.keys(NO_FIELDS).map((field) => [field, fc.boolean()])),
  ),
  coordFormat: fc.constantFrom("DD", "DMS", "MGRS"),
  altitudeUnit: fc.constantFrom("m", "ft"),
  layout: fc.constantFrom("overlay", "bar"),
  position: fc.constantFrom("top", "bottom"),
  textSize: fc.constantFrom("S", "M", "L", "XL"),
});
const anySize = fc
  .constantFrom([640, 480], [480, 640], [1920, 1080], [3000, 4000], [8160, 6120], [12_000, 1500])
  .map(([width, height]) => ({ width, height }));

const isInside = (inner, { width, height }) =>
  inner.x >= 0 &&
  inner.y >= 0 &&
  inner.x + inner.width <= width &&
  inner.y + inner.height <= height;
const overlap = (a, b) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > 0.01 &&
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > 0.01;

test("no value is missing, split, clipped or overlapped in any mix of settings", async () => {
  const property = fc.asyncProperty(anyStamp, anySize, async (options, size) => {
    const { canvas, plate } = await layOut(options, size);
    const { title, caveat, cells } = stampContent(makeStamp(options));
    const words = [title, caveat, ...cells.flatMap(Object.values)].filter(Boolean);
    expect((plate?.runs ?? []).map(({ text }) => text).sort()).toEqual(words.sort());
    if (!plate) return;

    const room = { width: plate.width / plate.scale, height: plate.height / plate.scale };
    expect(isInside(plate, canvas)).toBe(true);
    expect(plate.runs.filter((run) => !isInside(run, room))).toEqual([]);
    expect(plate.runs.filter((a) => plate.runs.some((b) => a !== b && overlap(a, b)))).toEqual([]);
    expect(plate.runs.filter(({ role, height }) => role === "value" && height > LINE)).toEqual([]);
  });
  await fc.assert(property, { seed: 20270107, numRuns: 400 });
});

test.each([
  ["S", 72],
  ["M", 96],
  ["L", 120],
  ["XL", 144],
])("size %s sets lines %i px apart on a 4000 px photo", async (textSize, pixels) => {
  const { plate } = await layOut({ textSize });
  const topOf = (label) => plate.runs.find(({ text }) => text === label).y * plate.scale;
  expect(topOf("MGRS") - topOf("Lat, lon")).toBeCloseTo(pixels);
});

test("the default overlay covers at most 15% of a 4:3 photo", async () => {
  expect(coverage(await layOut())).toBeLessThanOrEqual(0.15);
});

test.each(HARD_TITLES)("XL covers at most 40% under the title %s", async (title) => {
  expect(coverage(await layOut({ title, textSize: "XL" }))).toBeLessThanOrEqual(0.4);
});

test.each(["overlay", "bar"])("with every field off there is no %s", async (layout) => {
  expect(await layOut({ layout, fields: NO_FIELDS })).toMatchObject({
    canvas: FOUR_BY_THREE,
    plate: null,
  });
});

test("an overlay that is taller than the photo is positioned below it", async () => {
  const { plate } = await layOut({}, { width: 6000, height: 600 });
  expect(plate.y).toBeGreaterThanOrEqual(600);
});
