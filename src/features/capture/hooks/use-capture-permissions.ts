import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { usePermission } from "@/features/permissions/hooks/use-permission";
import { usePermissionStore } from "@/features/permissions/stores/permission-store";
import { useToasts } from "@/lib/toasts";

/** Asks for the camera and then for location when Capture opens, and again if either is reset. */
export function useCapturePermissions(): void {
  const { ensure } = usePermissionStore();
  const toasts = useToasts();
  const focused = useIsFocused();
  const unanswered = [usePermission("camera"), usePermission("location")].includes("undetermined");

  useEffect(() => {
    if (focused) Promise.all([ensure("camera"), ensure("location")]).catch(toasts.report);
  }, [focused, unanswered, ensure, toasts]);
}
