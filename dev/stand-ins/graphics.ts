import emoji from "@expo-google-fonts/noto-emoji/600SemiBold/NotoEmoji_600SemiBold.ttf";
import arabic from "@expo-google-fonts/noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold.ttf";
import chinese from "@expo-google-fonts/noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf";

import { FONT_FILES } from "@/constants/fonts";
import type { Graphics, SkiaApi } from "@/device/graphics";

import { bytesOf, fetchAsset } from "../fetch-asset";
import type { Fault } from "./faults";

// These stand in for a phone's system fonts. Each is fetched when its script is first typed.
const SYSTEM_FONTS = [
  { family: "Noto Sans Arabic", asset: arabic, script: /\p{scx=Arabic}/u },
  {
    family: "Noto Sans SC",
    asset: chinese,
    script: /[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\uff00-\uffef]/u,
  },
  {
    family: "Noto Emoji",
    asset: emoji,
    script: /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20e3/u,
  },
];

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
    fallbackFonts: (text) =>
      Promise.all(
        SYSTEM_FONTS.filter(({ script }) => script.test(text)).map(async ({ family, asset }) => ({
          family,
          bytes: await readFont(asset),
        })),
      ),
  };
}
