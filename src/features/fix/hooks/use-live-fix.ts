import { useEffect } from "react";
import { useStore } from "zustand";

import { usePermission } from "@/features/permissions/hooks/use-permission";
import type { LengthUnit } from "@/lib/units";

import { describeFix, type FixStatus } from "../lib/fix-status";
import type { FrozenFix } from "../lib/frozen-fix";
import { useFixTracker } from "../stores/fix-tracker";

/** Runs the location watch for as long as `wanted` holds. */
export function useLiveFix(wanted: boolean, unit: LengthUnit): FixStatus & { fix: FrozenFix } {
  const tracker = useFixTracker();
  const permission = usePermission("location");
  // A watch keeps the permission it started with, so a change starts a new one.
  useEffect(() => (wanted ? tracker.watch() : undefined), [tracker, wanted, permission]);
  const live = useStore(tracker.live);
  return { ...describeFix(live, permission, unit), fix: live.fix };
}
