import sharp from "sharp";

import { contrast } from "@/lib/color";

import { DARK, LIGHT, PHOTO_SCRIM } from "../palette";

const TEXT_TONES = ["text", "secondary", "tertiary", "accent", "good", "warning"];
const TONES_ON = {
  page: TEXT_TONES,
  recessed: TEXT_TONES,
  card: TEXT_TONES,
  raised: TEXT_TONES,
  control: ["text", "secondary", "tertiary"],
  track: ["secondary"],
  chosen: ["text"],
  sea: ["secondary"],
  land: ["secondary"],
  accentTint: ["text", "accent"],
  warningTint: ["text", "warning"],
  goodTint: ["good"],
  accentFill: ["onAccent"],
  text: ["page"],
};

/** Returns the #RRGGBB colour of the translucent CSS `color` over white. */
async function compositeOverWhite(color) {
  const image = sharp({ create: { width: 1, height: 1, channels: 4, background: color } });
  const pixel = await image.flatten({ background: "white" }).raw().toBuffer();
  return `#${pixel.toString("hex")}`;
}

test("contrast matches WCAG's well-known pairs", () => {
  expect(contrast("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(contrast("#FFFFFF", "#767676")).toBeCloseTo(4.54);
});

test.each([
  ["light", LIGHT],
  ["dark", DARK],
])("all %s text meets AA on its grounds", (_, palette) => {
  const weak = Object.entries(TONES_ON).flatMap(([ground, tones]) =>
    tones
      .filter((tone) => contrast(palette[tone], palette[ground]) < 4.5)
      .map((tone) => `${tone} on ${ground}`),
  );
  expect(weak).toEqual([]);
});

test.each(["text", "secondary", "warning", "accent"])(
  "%s text meets AA on the scrim over a white photo",
  async (tone) => {
    expect(contrast(DARK[tone], await compositeOverWhite(PHOTO_SCRIM))).toBeGreaterThanOrEqual(4.5);
  },
);
