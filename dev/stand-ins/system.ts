import type { System } from "@/device/system";

import type { ScriptedPermissions } from "./permissions";

export function createSystem(statuses: ScriptedPermissions["statuses"]): {
  system: System;
  returnToApp(): void;
} {
  const listeners = new Set<(active: boolean) => void>();
  const announce = (active: boolean): void => listeners.forEach((listener) => listener(active));
  document.addEventListener("visibilitychange", () => announce(!document.hidden));

  return {
    returnToApp: () => announce(true),
    system: {
      now: () => Date.now(),
      newId: () => crypto.randomUUID(),
      async openSettings() {
        if (confirm("This stands in for system settings. Allow camera, location and photos?")) {
          statuses.setState({ camera: "granted", location: "granted", photos: "granted" });
        }
        announce(true);
      },
      onActiveChange(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    },
  };
}
