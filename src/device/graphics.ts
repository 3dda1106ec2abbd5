import type { Skia } from "@shopify/react-native-skia";

import type { Size } from "@/lib/size";

export type SkiaApi = typeof Skia;

export interface FontFile {
  family: string;
  bytes: Uint8Array;
}

export interface Graphics {
  skia: SkiaApi;
  /** The contents of a bundled font, as a whole buffer. */
  readFont(asset: number): Promise<Uint8Array>;
  /** Fonts for the scripts in `text` that Skia cannot find by itself. A phone needs none. */
  fallbackFonts(text: string): Promise<FontFile[]>;
}

export interface Thumbnails {
  /** Scales the upright photo to `size`. Resolves with the URI of a JPEG in the cache. */
  make(uri: string, size: Size): Promise<string>;
}
