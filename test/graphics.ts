import { readFileSync } from "node:fs";

import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web";

import { systemFontsFor } from "../dev/stand-ins/system-fonts";

const fonts = new Map();

async function readFont(path) {
  if (!fonts.has(path)) fonts.set(path, new Uint8Array(readFileSync(path)));
  return fonts.get(path);
}

/** Real Skia, with the fonts that stand in for a phone's own. */
export const graphics = {
  skia: JsiSkApi(global.CanvasKit),
  readFont,
  fallbackFonts: (text) => systemFontsFor(text, readFont),
};
