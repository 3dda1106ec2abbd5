import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "@/lib/size";

/** A view's size, null until it is laid out, and the `onLayout` that reports it. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      // A screen that is covered by another can report no size at all.
      if (layout.width === 0 || layout.height === 0) return;
      if (layout.width !== size?.width || layout.height !== size.height) {
        setSize({ width: layout.width, height: layout.height });
      }
    },
  ];
}
