import {
  Fragment,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { AccessibilityInfo, Platform, StyleSheet, useColorScheme } from "react-native";
import MapView, { Marker } from "react-native-maps";

import { LIGHT } from "@/constants/palette";

import type { MapProvider, MapViewProps } from "../map";
import { fromNativeRegion, toNativeRegion } from "./map-region";

const GIVE_UP_AFTER_MS = 6000;
const MOVE_MS = 300;
// iOS can report a press on a marker to the map as well, once a double tap is ruled out.
const ECHO_MS = 500;

/** Null on Android without a Google key, where mounting the map would crash the app. */
export function usableTileMap(googleKey: string | undefined): MapProvider | null {
  return Platform.OS === "android" && !googleKey ? null : { View: TileMap, hasTiles: true };
}

function TileMap({
  ref,
  initialRegion,
  pins,
  here,
  renderCluster,
  onRegionSettled,
  onPinPress,
  onMapPress,
  onUnavailable,
}: MapViewProps): ReactNode {
  const map = useRef<MapView>(null);
  const pinPressedAt = useRef(0);
  const theme = useColorScheme() === "dark" ? "dark" : "light";
  const [ready, setReady] = useState(false);

  useImperativeHandle(ref, () => ({
    moveTo: (region) => map.current?.animateToRegion(toNativeRegion(region), MOVE_MS),
  }));

  const giveUp = useEffectEvent(onUnavailable);
  useEffect(() => {
    if (ready) return;
    const timer = setTimeout(() => giveUp(), GIVE_UP_AFTER_MS);
    return () => clearTimeout(timer);
  }, [ready]);

  // Neither system gives a marker a name that a screen reader can speak.
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then((speaking) => speaking && giveUp());
  }, []);

  return (
    <MapView
      // Android takes its theme only when the map is created.
      key={theme}
      ref={map}
      userInterfaceStyle={theme}
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(initialRegion)}
      showsUserLocation={here !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region) => onRegionSettled(fromNativeRegion(region))}
      onPress={() => Date.now() - pinPressedAt.current > ECHO_MS && onMapPress()}
    >
      {/* Android loses track of markers inserted mid-list, so any change replaces them all. */}
      <Fragment key={pins.map(({ key, selected }) => `${key}:${selected}`).join()}>
        {pins.map((pin) => (
          <Marker
            key={pin.key}
            coordinate={{ latitude: pin.lat, longitude: pin.lon }}
            identifier={pin.key}
            anchor={{ x: 0.5, y: pin.count > 1 ? 0.5 : 1 }}
            pinColor={pin.selected ? LIGHT.information : LIGHT.accentGraphic}
            onPress={() => {
              pinPressedAt.current = Date.now();
              onPinPress(pin.key);
            }}
          >
            {pin.count > 1 ? renderCluster(pin) : null}
          </Marker>
        ))}
      </Fragment>
    </MapView>
  );
}
