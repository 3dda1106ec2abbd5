import emoji from "@expo-google-fonts/noto-emoji/600SemiBold/NotoEmoji_600SemiBold.ttf";
import arabic from "@expo-google-fonts/noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold.ttf";
import chinese from "@expo-google-fonts/noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf";

import type { FontFile, Graphics } from "@/device/graphics";

const SYSTEM_FONTS = [
  { family: "Noto Sans Arabic", asset: arabic, script: /\p{scx=Arabic}/u },
  { family: "Noto Sans SC", asset: chinese, script: /[\p{sc=Han}\u3000-\u30ff\uff00-\uffef]/u },
  {
    family: "Noto Emoji",
    asset: emoji,
    script: /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20e3/u,
  },
];

/** Stands in for a phone's system fonts. Each is read only once its script is typed. */
export function systemFontsFor(text: string, readFont: Graphics["readFont"]): Promise<FontFile[]> {
  const needed = SYSTEM_FONTS.filter(({ script }) => script.test(text));
  return Promise.all(
    needed.map(async ({ family, asset }) => ({ family, bytes: await readFont(asset) })),
  );
}
