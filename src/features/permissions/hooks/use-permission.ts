import { useStore } from "zustand";

import type { PermissionName, PermissionStatus } from "@/device/permissions";

import { usePermissionStore } from "../stores/permission-store";

export function usePermission(name: PermissionName): PermissionStatus | null {
  return useStore(usePermissionStore().statuses, (statuses) => statuses[name]);
}
