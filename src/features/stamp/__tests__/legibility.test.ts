import { readFileSync } from "node:fs";

import sharp from "sharp";

import { crop, difference, openReader, plainPhoto } from "../../../../test/pixels";
import { makeStamp, NO_FIELDS, stampPhoto } from "../../../../test/stamps";

const TRAIL = readFileSync("dev/photos/trail.jpg");

let reader;
beforeAll(async () => void (reader = await openReader()));
afterAll(() => reader.close());

function expectTheFix(text) {
  expect(text).toContain("40.748433, -73.985656");
  expect(text).toContain("18T WL 85632 11326");
  expect(text).toMatch(/altitude 1862 ?m/);
  // The English model has no ± among its characters, so it drops the sign or reads another.
  expect(text).toMatch(/Accuracy [^\d\s]{0,2}5 ?m/);
}

describe.each(["overlay", "bar"])("OCR reads the fix from the %s", (layout) => {
  test.each(["S", "M", "L", "XL"])(
    "at size %s, also after a messenger shrinks it",
    async (textSize) => {
      const output = await stampPhoto(
        TRAIL,
        makeStamp({ layout, textSize, fix: { altitudeM: 1862 } }),
      );
      const { x, y, width, height } = output.layout.plate;
      expectTheFix(await reader.read(crop(output.jpeg, output.layout.plate)));

      const shrunk = await sharp(output.jpeg).resize(1600).jpeg({ quality: 70 }).toBuffer();
      const shrunkPlate = { x: x * 0.4, y: y * 0.4, width: width * 0.4, height: height * 0.4 };
      expectTheFix(await reader.read(crop(shrunk, shrunkPlate)));
    },
  );
});

test.each([["#FFFFFF"], ["#000000"]])(
  "at opacity 0, %s text stands out from a photo of its own colour",
  async (textColor) => {
    const photo = await plainPhoto(2000, 1500, textColor);
    const { jpeg, layout } = await stampPhoto(photo, makeStamp({ textColor, bgOpacity: 0 }));
    const pixels = await crop(jpeg, layout.plate).greyscale().raw().toBuffer();
    const outlined = pixels.filter((value) => Math.abs(value - pixels[0]) > 200).length;
    expect(outlined / pixels.length).toBeGreaterThan(0.08);
  },
);

// A missing glyph draws as the same box whatever the letter, so reversed text would look the same.
test.each([
  ["Cyrillic", "Трещина"],
  ["Arabic", "الجدار"],
  ["Chinese", "北墙裂缝"],
  ["emoji", "🧱🚧📍🌲"],
])("a title in %s is drawn with real glyphs", async (_, title) => {
  const photo = await plainPhoto(2000, 400);
  const draw = async (text) => {
    const stamp = makeStamp({
      title: text,
      layout: "bar",
      position: "top",
      fields: { ...NO_FIELDS, title: true },
    });
    return crop((await stampPhoto(photo, stamp)).jpeg, { x: 30, y: 20, width: 120, height: 48 });
  };
  expect(
    await difference(await draw(title), await draw([...title].reverse().join(""))),
  ).toBeGreaterThan(10);
});
