import { useCallback, useEffect, useEffectEvent, useMemo, useState } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";

import type { Size } from "@/lib/size";

import { clampCenterLatitude, panBy, type Viewport, zoomAround } from "../lib/viewport";

const SETTLES_AFTER_MS = 120;
const WHEEL_PIXELS_PER_LEVEL = 200;

/** The part of a DOM wheel event that zooming reads. React Native has no type for it. */
interface MouseWheelEvent {
  deltaY: number;
  clientX: number;
  clientY: number;
  currentTarget: { getBoundingClientRect(): { left: number; top: number } };
}

interface PanZoom {
  view: Viewport;
  /** Where the map last came to rest. It is `view` itself unless the map is moving. */
  settled: Viewport;
  jumpTo(view: Viewport): void;
  gesture: ComposedGesture;
  onWheel(event: MouseWheelEvent): void;
}

export function usePanZoom(
  initial: Viewport,
  size: Size,
  onSettled: (view: Viewport) => void,
): PanZoom {
  const [view, setView] = useState(initial);
  const [settled, setSettled] = useState(view);

  const notifySettled = useEffectEvent(onSettled);
  useEffect(() => {
    if (view === settled) return;
    const timer = setTimeout(() => {
      setSettled(view);
      notifySettled(view);
    }, SETTLES_AFTER_MS);
    return () => clearTimeout(timer);
  }, [view, settled]);

  const updateView = useCallback(
    (transform: (current: Viewport) => Viewport) =>
      setView((current) => clampCenterLatitude(transform(current), size)),
    [size],
  );

  const gesture = useMemo(() => {
    const zoom = (levels: number, x: number, y: number): void =>
      updateView((current) => zoomAround(current, levels, { x, y }, size));
    return Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(4)
        .averageTouches(true)
        .onChange(({ changeX: x, changeY: y }) =>
          updateView((current) => panBy(current, { x, y })),
        ),
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) =>
          zoom(Math.log2(scaleChange), focalX, focalY),
        ),
      Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDistance(16)
        .onStart(({ x, y }) => zoom(1, x, y)),
    );
  }, [size, updateView]);

  return {
    view,
    settled,
    gesture,
    jumpTo(next) {
      setView(next);
      setSettled(next);
      onSettled(next);
    },
    onWheel({ deltaY, clientX, clientY, currentTarget }) {
      const { left, top } = currentTarget.getBoundingClientRect();
      const anchor = { x: clientX - left, y: clientY - top };
      updateView((current) => zoomAround(current, -deltaY / WHEEL_PIXELS_PER_LEVEL, anchor, size));
    },
  };
}
