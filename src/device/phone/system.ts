import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import { AppState } from "react-native";

import type { System } from "../system";

export const system: System = {
  now: () => Date.now(),
  newId: () => randomUUID(),
  openSettings: () => openSettings(),
  onActiveChange(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS is "inactive" under a permission dialog, which must not stop the camera.
      if (state !== "inactive") listener(state === "active");
    });
    return () => subscription.remove();
  },
};
