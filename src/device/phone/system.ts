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
      // Under a permission dialog iOS reports "inactive", which must not stop the camera.
      // Android reports "background" there, and "active" when the dialog closes.
      if (state !== "inactive") listener(state === "active");
    });
    return () => subscription.remove();
  },
};
