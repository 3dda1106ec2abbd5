import { type ReactNode, useImperativeHandle } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import type { MapProvider, MapViewProps } from "@/device/map";

import { shows, toRegion, toScreen, toViewport } from "../lib/viewport";
import { Ground } from "./Ground";
import { PhotoPin, PIN_BOX } from "./PhotoPin";
import { ScaleBar } from "./ScaleBar";
import { usePanZoom } from "./use-pan-zoom";

/** A map that needs no tiles, no key and no network. */
export const OUTLINE_MAP: MapProvider = { View: OutlineMap, hasTiles: false };

function OutlineMap({
  ref,
  size,
  initialRegion,
  pins,
  here,
  coveredBelow,
  onRegionSettled,
  onPinPress,
  onMapPress,
}: MapViewProps): ReactNode {
  const { view, settled, jumpTo, gesture, onWheel } = usePanZoom(
    toViewport(initialRegion, size),
    size,
    (rest) => onRegionSettled(toRegion(rest, size)),
  );
  useImperativeHandle(ref, () => ({ moveTo: (region) => jumpTo(toViewport(region, size)) }));
  const tapOnGround = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(4)
    .simultaneousWithExternalGesture(...gesture.toGestureArray())
    .onStart(onMapPress);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.map} {...{ onWheel }}>
        <GestureDetector gesture={tapOnGround}>
          <View aria-hidden collapsable={false}>
            <Ground
              view={view}
              settled={settled}
              size={size}
              here={here}
              coveredBelow={coveredBelow}
            />
          </View>
        </GestureDetector>
        <ScaleBar view={view} above={coveredBelow} />
        {pins.map((pin) => {
          // Focus must not land on a pin beyond the edge.
          if (view === settled && !shows(view, pin, size)) return null;
          const { x, y } = toScreen(pin, view, size);
          const transform = [{ translateX: x }, { translateY: y }];
          return (
            <View
              key={pin.key}
              style={[styles.anchor, { transform, zIndex: Number(pin.selected) }]}
            >
              <PhotoPin pin={pin} onPress={onPinPress} />
            </View>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: "hidden" },
  anchor: {
    ...PIN_BOX,
    position: "absolute",
    left: -PIN_BOX.width / 2,
    top: -PIN_BOX.height,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
});
