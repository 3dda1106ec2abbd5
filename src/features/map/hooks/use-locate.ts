import { useEffect, useEffectEvent, useState } from "react";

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
  const [requests, setRequests] = useState(0);
  const asked = requests > 0;
  const { fix, grade, problem } = useLiveFix(useInView() && asked, "m");
  const here = asked && fix.locationStatus === "ok" && isLocated(fix) ? fix : null;

  const found = here !== null;
  const reportFound = useEffectEvent(() => here && onFound(here));
  useEffect(() => {
    if (found) reportFound();
  }, [found, requests]);

  const { run: locate } = useTask(async () => {
    await ensure("location");
    setRequests((count) => count + 1);
  });

  return {
    locate,
    here,
    searching: asked && grade === "acquiring",
    problem: asked ? problem : null,
  };
}
