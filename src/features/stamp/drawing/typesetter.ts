import type { SkCanvas, SkPaint, SkParagraph, SkTextStyle } from "@shopify/react-native-skia";

import { FONT_FILES, type FontFamily } from "@/constants/fonts";
import type { FontFile, Graphics } from "@/device/graphics";

import { LINE, type Measure, type StampText, type TextRole, type TextRun } from "../lib/text-run";
import { disposing } from "./disposing";

const FONT_SIZE = 0.76 * LINE;
const NO_WRAP = 1e6;

const FAMILIES: Record<TextRole, FontFamily> = {
  title: "Inter-Bold",
  caveat: "Inter-Bold",
  label: "Inter-Medium",
  value: "Inter-SemiBold",
};

// Inter's contextual alternates would turn a typed "2x4" into "2×4" and "->" into an arrow.
const AS_TYPED = [{ name: "calt", value: 0 }];
const TABULAR = [{ name: "tnum", value: 1 }];

// Between these marks, text takes its direction from its own first letter.
const isolated = (text: string): string => `\u2068${text}\u2069`;

export interface Typesetter {
  /** Makes sure that there is a font for every script in the text. */
  cover(text: string): Promise<void>;
  measure: Measure;
  paint(canvas: SkCanvas, run: TextRun, paint: SkPaint): void;
}

/** Paragraph is the one text API that falls back to system fonts and also measures on the web. */
export async function loadTypesetter(graphics: Graphics): Promise<Typesetter> {
  const { skia } = graphics;
  const fonts = skia.TypefaceFontProvider.Make();
  const fallbackFamilies: string[] = [];

  function register({ family, bytes }: FontFile): void {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(bytes));
    if (!typeface) throw new Error(`${family} is not a font.`);
    fonts.registerFont(typeface, family);
  }

  await Promise.all(
    [...new Set(Object.values(FAMILIES))].map(async (family) =>
      register({ family, bytes: await graphics.readFont(FONT_FILES[family]) }),
    ),
  );

  // A builder cannot be disposed on a phone, so a single one is reset for each paragraph.
  const builder = skia.ParagraphBuilder.Make({}, fonts);
  const noBackground = skia.Paint();
  noBackground.setAlphaf(0);

  function typeset({ text, role, wrapAt = NO_WRAP }: StampText, paint: SkPaint): SkParagraph {
    const style: SkTextStyle = {
      fontFamilies: [FAMILIES[role], ...fallbackFamilies],
      fontFeatures: role === "value" ? TABULAR : AS_TYPED,
      fontSize: FONT_SIZE,
      heightMultiplier: LINE / FONT_SIZE,
      halfLeading: true,
    };
    builder.reset();
    builder.pushStyle(style, paint, noBackground).addText(role === "title" ? isolated(text) : text);
    const paragraph = builder.build();
    paragraph.layout(wrapAt);
    return paragraph;
  }

  return {
    async cover(text) {
      for (const font of await graphics.fallbackFonts(text)) {
        if (fallbackFamilies.includes(font.family)) continue;
        register(font);
        fallbackFamilies.push(font.family);
      }
    },
    measure: (text) =>
      disposing(typeset(text, noBackground), (paragraph) => ({
        width: paragraph.getLongestLine(),
        height: paragraph.getHeight(),
      })),
    paint: (canvas, run, paint) =>
      disposing(typeset(run, paint), (paragraph) => paragraph.paint(canvas, run.x, run.y)),
  };
}
