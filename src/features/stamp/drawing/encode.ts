import type { SkCanvas, SkImage } from "@shopify/react-native-skia";

import type { SkiaApi } from "@/device/graphics";
import { FixstampError } from "@/lib/errors";
import type { Size } from "@/lib/size";

import type { Plate, StampLayout } from "../lib/layout";
import type { StampSettings } from "../lib/settings";
import { disposing } from "./disposing";
import { drawPlate, type Pen } from "./draw-plate";
import { JPEG, PNG, REPLACE } from "./skia-enums";

const JPEG_QUALITY = 92;

/** The photo at full size with its plate, as a JPEG without metadata. */
export function encodeStampedPhoto(
  pen: Pen,
  original: Uint8Array,
  { canvas: size, photo, plate }: StampLayout,
  settings: StampSettings,
): Uint8Array {
  const picture = paintPicture(pen.skia, size, (canvas) => {
    drawPhoto(pen.skia, canvas, original, photo.y);
    if (!plate) return;
    canvas.translate(plate.x, plate.y);
    drawPlate(pen, canvas, plate, settings);
  });
  return disposing(picture, (image) => image.encodeToBytes(JPEG, JPEG_QUALITY));
}

/** The plate alone at a reduced size, as the URI of a transparent PNG. */
export function encodePlate(pen: Pen, plate: Plate, settings: StampSettings, zoom: number): string {
  const size = { width: Math.ceil(plate.width * zoom), height: Math.ceil(plate.height * zoom) };
  const picture = paintPicture(pen.skia, size, (canvas) => {
    canvas.scale(size.width / plate.width, size.height / plate.height);
    drawPlate(pen, canvas, plate, settings);
  });
  return `data:image/png;base64,${disposing(picture, (image) => image.encodeToBase64(PNG, 100))}`;
}

function paintPicture(skia: SkiaApi, size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  // A CPU surface: MakeOffscreen aborts the app on iOS when a photo exceeds the texture limit.
  return disposing(skia.Surface.Make(size.width, size.height), (surface) => {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  });
}

function drawPhoto(skia: SkiaApi, canvas: SkCanvas, jpeg: Uint8Array, y: number): void {
  disposing(skia.Data.fromBytes(jpeg), (data) => {
    // The decoder applies the EXIF orientation, so the image is upright already.
    const decoded = skia.Image.MakeImageFromEncoded(data);
    if (!decoded) throw new FixstampError("photo-damaged");
    disposing(decoded, (photo) =>
      disposing(skia.Paint(), (paint) => {
        paint.setBlendMode(REPLACE);
        canvas.drawImage(photo, 0, y, paint);
      }),
    );
  });
}
