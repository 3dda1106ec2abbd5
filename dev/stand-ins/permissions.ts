import { createStore, type StoreApi } from "zustand";

import type { PermissionName, Permissions, PermissionStatus } from "@/device/permissions";

type Statuses = Record<PermissionName, PermissionStatus>;

export interface ScriptedPermissions {
  permissions: Permissions;
  statuses: StoreApi<Statuses>;
}

/** A user who says yes to every question that the system still asks. */
export function createScriptedPermissions(): ScriptedPermissions {
  const statuses = createStore<Statuses>(() => ({
    camera: "undetermined",
    location: "undetermined",
    photos: "undetermined",
  }));
  return {
    statuses,
    permissions: {
      check: async (name) => statuses.getState()[name],
      async request(name) {
        if (statuses.getState()[name] === "undetermined") statuses.setState({ [name]: "granted" });
        return statuses.getState()[name];
      },
    },
  };
}
