import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useTask } from "@/components/use-task";
import type { MapViewProps } from "@/device/map";
import { useInView } from "@/device/use-in-view";
import { useLiveFix } from "@/features/fix/hooks/use-live-fix";
import type { FixProblem } from "@/features/fix/lib/fix-status";
import { isLocated } from "@/features/fix/lib/frozen-fix";
import { usePermissionStore } from "@/features/permissions/stores/permission-store";
import type { Position } from "@/lib/geo";

export interface Locating {
  locate(): void;
  here: MapViewProps["here"];
  searching: boolean;
  problem: FixProblem | null;
}

/** Location stays off until `locate` is called. Each call leads to one `onFound`. */
export function useLocate(onFound: (position: Position) => void): Locating {
  const { ensure } = usePermissionStore();
  const [requestCount, setRequestCount] = useState(0);
  const handledRequestCount = useRef(0);
  const isEnabled = requestCount > 0;
  const { fix, grade, problem } = useLiveFix(useInView() && isEnabled, "m");
  const currentFix = isEnabled && fix.locationStatus === "ok" && isLocated(fix) ? fix : null;

  const notifyFound = useEffectEvent(onFound);
  useEffect(() => {
    if (currentFix === null || handledRequestCount.current === requestCount) return;
    handledRequestCount.current = requestCount;
    notifyFound(currentFix);
  }, [currentFix, requestCount]);

  const { run: locate } = useTask(async () => {
    await ensure("location");
    setRequestCount((count) => count + 1);
  });

  return {
    locate,
    here: currentFix,
    searching: isEnabled && grade === "acquiring",
    problem: isEnabled ? problem : null,
  };
}
