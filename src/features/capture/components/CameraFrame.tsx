import { type ReactNode, type Ref, useEffect, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";

import type { Camera, FlashMode } from "@/device/camera";
import { useDevice } from "@/device/device";
import type { Size } from "@/lib/size";

import type { CameraState } from "../hooks/use-camera-state";

const BLINK_MS = 320;

interface Props {
  ref: Ref<Camera>;
  size: Size;
  camera: CameraState;
  flash: FlashMode;
  exposing: boolean;
}

export function CameraFrame({ ref, size, camera, flash, exposing }: Props): ReactNode {
  const { Viewfinder } = useDevice();
  const [blink] = useState(() => new Animated.Value(0));

  // iOS may keep haptics silent while the camera runs, so the picture blinks as well.
  useEffect(() => {
    if (!exposing) return;
    blink.setValue(1);
    Animated.timing(blink, { toValue: 0, duration: BLINK_MS, useNativeDriver: true }).start();
  }, [exposing, blink]);

  return (
    <View collapsable={false} style={styles.frame}>
      {/* iOS loses the camera if its view is re-inserted, so it has a parent all to itself. */}
      <View collapsable={false} style={size}>
        {camera.phase !== "off" && (
          <Viewfinder
            key={camera.sessionId}
            ref={ref}
            flash={flash}
            onReady={camera.onReady}
            onError={camera.onError}
          />
        )}
      </View>
      <Animated.View style={[styles.lid, { opacity: blink }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", overflow: "hidden", backgroundColor: "black" },
  lid: { ...StyleSheet.absoluteFill, backgroundColor: "black" },
});
