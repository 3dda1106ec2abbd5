import type { PropsWithChildren, ReactNode } from "react";
import { PixelRatio, StyleSheet, View, type ViewStyle } from "react-native";

import { LocalImage } from "@/components/LocalImage";
import { PhotoBadge } from "@/components/PhotoBadge";
import { fitInside, type Rect, type Size } from "@/lib/size";

import { usePlatePreview } from "../hooks/use-plate-preview";
import type { Stamp } from "../lib/disclosure";

const ZOOMABLE_PIXELS = 3000;

interface Props extends PropsWithChildren {
  stamp: Stamp;
  /** The upright size of the full photo. */
  photo: Size;
  box: Size;
  zoomable?: boolean;
}

/**
 * The photo, given as children, under its plate as Skia draws it. The photo never passes through
 * JavaScript, so a change costs the same whatever its size.
 */
export function StampPreview({ stamp, photo, box, zoomable, children }: Props): ReactNode {
  const pixelWidth = zoomable ? ZOOMABLE_PIXELS : box.width * Math.max(2, PixelRatio.get());
  const { layout, plateUri, failed } = usePlatePreview(stamp, photo, pixelWidth);
  const size = fitInside(layout.canvas, box);
  const scale = size.width / layout.canvas.width;
  const hasStrip = layout.canvas.height > layout.photo.height;
  const getRectStyle = ({ x, y, width, height }: Rect): ViewStyle => ({
    position: "absolute",
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  });

  return (
    <View style={[styles.canvas, hasStrip && styles.stripBackground, size]}>
      <View style={getRectStyle(layout.photo)}>{children}</View>
      {layout.plate && plateUri && (
        <View style={getRectStyle(layout.plate)}>
          <LocalImage uri={plateUri} fullSize />
        </View>
      )}
      {failed && (
        <PhotoBadge icon="triangle-alert" tone="warning" label="Stamp preview unavailable" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { alignItems: "center", justifyContent: "center" },
  // Transparent pixels are encoded as black in the JPEG.
  stripBackground: { backgroundColor: "black" },
});
