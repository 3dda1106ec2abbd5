import { router } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { CountBadge } from "@/components/CountBadge";
import { SPACE, TARGET } from "@/constants/metrics";
import { useDevice } from "@/device/device";
import type { Size } from "@/lib/size";

import { useLocate } from "../hooks/use-locate";
import { useMapCamera } from "../hooks/use-map-camera";
import { type LocatedPhoto, usePins } from "../hooks/use-pins";
import { frame, STREET_ZOOM } from "../lib/framing";
import { MAX_ZOOM } from "../lib/viewport";
import { OUTLINE_MAP } from "../outline/OutlineMap";
import { Callout } from "./Callout";
import { MapControls } from "./MapControls";
import { NoLocatedPhotos } from "./NoLocatedPhotos";

// A base map settles near the zoom that it is asked for, not exactly on it.
const ZOOM_SLACK = 0.2;

interface Props {
  photos: LocatedPhoto[];
  size: Size;
  target: LocatedPhoto | undefined;
  selectedIds: string[];
  onSelect(ids: string[]): void;
}

export function PhotoMap({ photos, size, target, selectedIds, onSelect }: Props): ReactNode {
  const [map, setMap] = useState(useDevice().map);
  const [cardHeight, setCardHeight] = useState(0);
  const { mapRef, region, view, moveTo, onSettled } = useMapCamera(photos, target, size);
  const locating = useLocate(({ lat, lon }) =>
    moveTo({ lat, lon, zoom: Math.max(view.zoom, STREET_ZOOM) }),
  );
  const selected = useMemo(() => {
    const ids = new Set(selectedIds);
    return photos.filter(({ id }) => ids.has(id));
  }, [photos, selectedIds]);
  const pins = usePins(photos, region, size, selected[0]?.id);

  function openPin(key: string): void {
    const pin = pins.find((each) => each.key === key);
    if (!pin) return;
    const splitZoom = pin.splitZoom();
    if (splitZoom === null) return onSelect(pin.members().map(({ id }) => id));
    const framed = frame(pin.members(), size, MAX_ZOOM);
    onSelect([]);
    moveTo({ ...framed, zoom: Math.max(framed.zoom, splitZoom + ZOOM_SLACK) });
  }

  return (
    <>
      <map.View
        ref={mapRef}
        size={size}
        initialRegion={region}
        pins={pins}
        here={locating.here}
        coveredBelow={cardHeight}
        renderCluster={({ count, selected }) => (
          <CountBadge count={count} size={selected ? TARGET + 10 : TARGET} />
        )}
        onRegionSettled={onSettled}
        onPinPress={openPin}
        onMapPress={() => onSelect([])}
        onUnavailable={() => setMap(OUTLINE_MAP)}
      />
      <MapControls
        photoCount={photos.length}
        hasTiles={map.hasTiles}
        locating={locating}
        onFitAll={() => moveTo(frame(photos, size))}
        onZoom={(levels) => moveTo({ ...view, zoom: view.zoom + levels })}
      />
      <View
        style={styles.bottom}
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
      >
        {photos.length === 0 && <NoLocatedPhotos />}
        {selected.length > 0 && (
          <Callout photos={selected} onCalloutPress={(id) => router.navigate(`/photo/${id}`)} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bottom: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: "48%",
    padding: SPACE.md,
    // A base map's logo and legal link must stay in sight.
    paddingBottom: SPACE.xxl,
    pointerEvents: "box-none",
  },
});
