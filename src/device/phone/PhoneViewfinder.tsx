import { CameraView } from "expo-camera";
import { type ReactNode, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import type { ViewfinderProps } from "../camera";

export function PhoneViewfinder({ ref, flash, onReady, onError }: ViewfinderProps): ReactNode {
  const view = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // The defaults give full size and quality. `exif` or `skipProcessing` would leave an Android
      // photo on its side.
      const picture = await view.current?.takePictureAsync();
      if (!picture) throw new Error("The camera returned no picture.");
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      flash={flash}
      // Android's own animation can leave the window white if the view unmounts during it.
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
