import { Camera } from "expo-camera";
import * as Location from "expo-location";
import * as MediaLibrary from "expo-media-library";
import { Platform } from "react-native";

import type { PermissionName, Permissions, PermissionStatus } from "../permissions";

const WRITE_ONLY = true;
const FIRST_ANDROID_THAT_SAVES_UNASKED = 30;

type Call = () => Promise<Location.LocationPermissionResponse>;

const CALLS: Record<PermissionName, Record<keyof Permissions, Call>> = {
  camera: {
    check: () => Camera.getCameraPermissionsAsync(),
    request: () => Camera.requestCameraPermissionsAsync(),
  },
  location: {
    check: () => Location.getForegroundPermissionsAsync(),
    request: () => Location.requestForegroundPermissionsAsync(),
  },
  photos: {
    check: () => MediaLibrary.getPermissionsAsync(WRITE_ONLY),
    request: () => MediaLibrary.requestPermissionsAsync(WRITE_ONLY),
  },
};

async function statusFrom(
  name: PermissionName,
  call: keyof Permissions,
): Promise<PermissionStatus> {
  const savesUnasked =
    Platform.OS === "android" && Platform.Version >= FIRST_ANDROID_THAT_SAVES_UNASKED;
  if (name === "photos" && savesUnasked) return "granted";

  const { status, ios, android } = await CALLS[name][call]();
  const blurred = ios?.accuracy === "reduced" || android?.accuracy === "coarse";
  return status === "granted" && blurred ? "approximate" : status;
}

export const permissions: Permissions = {
  check: (name) => statusFrom(name, "check"),
  request: (name) => statusFrom(name, "request"),
};
