import { useEffect, useState } from "react";

import type { Size } from "@/lib/size";

import type { Stamp } from "../lib/disclosure";
import type { StampLayout } from "../lib/layout";
import { useStamper } from "../stamper";

interface PlatePreview {
  layout: StampLayout;
  plateUri: string | null;
  failed: boolean;
}

/** The stamp drawn for a photo `pixelWidth` wide. The last drawing stays until the next is done. */
export function usePlatePreview(
  { shot, title, settings }: Stamp,
  { width, height }: Size,
  pixelWidth: number,
): PlatePreview {
  const stamper = useStamper();
  const [preview, setPreview] = useState(() => barePhoto({ width, height }));

  useEffect(() => {
    let current = true;
    stamper
      .prepare({ shot, title, settings }, { width, height })
      .then(({ layout, plateUri }) => {
        if (current) setPreview({ layout, plateUri: plateUri(pixelWidth), failed: false });
      })
      .catch(() => current && setPreview({ ...barePhoto({ width, height }), failed: true }));
    return () => {
      current = false;
    };
  }, [stamper, shot, title, settings, width, height, pixelWidth]);

  return preview;
}

function barePhoto(size: Size): PlatePreview {
  const layout = { canvas: size, photo: { x: 0, y: 0, ...size }, plate: null };
  return { layout, plateUri: null, failed: false };
}
