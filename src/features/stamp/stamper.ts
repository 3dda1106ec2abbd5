import type { Graphics } from "@/device/graphics";
import { createRequiredContext } from "@/lib/required-context";
import type { Size } from "@/lib/size";

import type { Pen } from "./drawing/draw-plate";
import { encodePlate, encodeStampedPhoto } from "./drawing/encode";
import { loadTypesetter, type Typesetter } from "./drawing/typesetter";
import { withExif } from "./jpeg/exif";
import { stampContent } from "./lib/content";
import type { Stamp } from "./lib/disclosure";
import { layOutStamp, type StampLayout } from "./lib/layout";

export interface PreparedStamp {
  layout: StampLayout;
  /** The plate as it would be on a photo `photoWidth` pixels wide. Null when there is none. */
  plateUri(photoWidth: number): string | null;
  /** The stamped JPEG with its EXIF. Blocks the thread for as long as encoding takes. */
  applyTo(original: Uint8Array): Uint8Array;
}

export interface Stamper {
  /** Loads the fonts that the stamp needs, and lays it out for a photo of this upright size. */
  prepare(stamp: Stamp, photo: Size): Promise<PreparedStamp>;
}

export function createStamper(graphics: Graphics): Stamper {
  let loading: Promise<Typesetter> | null = null;

  async function penFor(title: string): Promise<Pen> {
    loading ??= loadTypesetter(graphics).catch((error: unknown) => {
      loading = null;
      throw error;
    });
    const typesetter = await loading;
    await typesetter.cover(title);
    return { skia: graphics.skia, typesetter };
  }

  return {
    async prepare(stamp, photo) {
      const { settings } = stamp;
      const pen = await penFor(stamp.title);
      const layout = layOutStamp(stampContent(stamp), settings, photo, pen.typesetter.measure);
      return {
        layout,
        plateUri: (photoWidth) =>
          layout.plate && encodePlate(pen, layout.plate, settings, photoWidth / photo.width),
        applyTo: (original) =>
          withExif(encodeStampedPhoto(pen, original, layout, settings), stamp, layout.canvas),
      };
    },
  };
}

export const [StamperContext, useStamper] = createRequiredContext<Stamper>("Stamper");
