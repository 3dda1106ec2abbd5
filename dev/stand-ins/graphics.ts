import { FONT_FILES } from "@/constants/fonts";
import type { Graphics, SkiaApi } from "@/device/graphics";

import { bytesOf, fetchAsset } from "../fetch-asset";
import type { Fault } from "./faults";
import { systemFontsFor } from "./system-fonts";

export function createGraphics(skia: SkiaApi, faults: ReadonlySet<Fault>): Graphics {
  const fonts = new Map<number, Uint8Array>();
  async function readFont(asset: number): Promise<Uint8Array> {
    const bytes = fonts.get(asset) ?? (await bytesOf(await fetchAsset(asset)));
    fonts.set(asset, bytes);
    return bytes;
  }
  // A phone has the bundled fonts with it, so they must be here before the browser goes offline.
  for (const asset of Object.values(FONT_FILES)) void readFont(asset);

  const failingImages: SkiaApi["Image"] = Object.assign(Object.create(skia.Image), {
    MakeImageFromEncoded() {
      throw new Error("The render fault is on.");
    },
  });

  return {
    skia: {
      ...skia,
      get Image() {
        return faults.has("render") ? failingImages : skia.Image;
      },
    },
    readFont,
    fallbackFonts: (text) => systemFontsFor(text, readFont),
  };
}
