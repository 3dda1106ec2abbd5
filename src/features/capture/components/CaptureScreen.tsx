import { type ReactNode, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Screen } from "@/components/Screen";
import { useMeasuredSize } from "@/components/use-measured-size";
import { SPACE } from "@/constants/metrics";
import type { Camera, FlashMode } from "@/device/camera";
import { useInView } from "@/device/use-in-view";
import { useLiveFix } from "@/features/fix/hooks/use-live-fix";
import { usePermission } from "@/features/permissions/hooks/use-permission";
import { usePrefs } from "@/features/records/hooks/use-prefs";
import { fitInside } from "@/lib/size";

import { useCameraState } from "../hooks/use-camera-state";
import { useCapturePermissions } from "../hooks/use-capture-permissions";
import { useShutter } from "../hooks/use-shutter";
import { CameraFrame } from "./CameraFrame";
import { CameraTrouble } from "./CameraTrouble";
import { CaptureControls, CONTROLS_HEIGHT } from "./CaptureControls";
import { CaptureWarnings } from "./CaptureWarnings";
import { FixChip } from "./FixChip";
import { FixReadout } from "./FixReadout";
import { FlashButton } from "./FlashButton";

// iOS crops the photo to the viewfinder, so any other shape would cost pixels.
const SENSOR_SHAPE = { width: 3, height: 4 };

export function CaptureScreen(): ReactNode {
  useCapturePermissions();
  const inView = useInView();
  const permission = usePermission("camera");
  const { stamp } = usePrefs().prefs;
  const live = useLiveFix(inView, stamp.altitudeUnit);
  const cameraRef = useRef<Camera>(null);
  const shutter = useShutter(cameraRef, restartCamera);
  // A camera that is unmounted in the middle of a photo never delivers it.
  const camera = useCameraState(permission === "granted" && (inView || shutter.busy));
  const [flash, setFlash] = useState<FlashMode>("off");
  const [room, onLayout] = useMeasuredSize();

  // iOS rejects every capture while an earlier one is unresolved, so a retry needs a new session.
  function restartCamera(): void {
    camera.restart();
  }

  const refused = permission === "denied";
  const frame = fitInside(SENSOR_SHAPE, {
    width: room?.width ?? 0,
    height: Math.max(0, (room?.height ?? 0) - CONTROLS_HEIGHT),
  });

  return (
    <Screen>
      <View style={styles.top}>
        <FixChip status={live} />
        <FlashButton mode={flash} onChange={setFlash} />
      </View>
      <View style={styles.room} onLayout={onLayout}>
        <View style={{ height: frame.height }}>
          {refused || camera.phase === "failed" ? (
            <CameraTrouble refused={refused} onRetry={camera.restart} />
          ) : (
            <>
              <CameraFrame
                ref={cameraRef}
                size={frame}
                camera={camera}
                flash={flash}
                exposing={shutter.busy}
              />
              <ScrollView
                bounces={false}
                style={StyleSheet.absoluteFill}
                contentContainerStyle={styles.overlay}
              >
                <CaptureWarnings problem={live.problem} />
                <FixReadout fix={live.fix} settings={stamp} />
              </ScrollView>
            </>
          )}
        </View>
        <CaptureControls disabled={shutter.locked || camera.phase !== "ready"} shutter={shutter} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  room: { flex: 1 },
  overlay: { flexGrow: 1, justifyContent: "space-between", gap: SPACE.sm, padding: SPACE.md },
});
