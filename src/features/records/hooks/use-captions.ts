import { useMemo } from "react";

import { useDevice } from "@/device/device";
import { useInView } from "@/device/use-in-view";
import { momentAt } from "@/lib/time";

import { captionOf } from "../lib/captions";
import type { PhotoRecord } from "../lib/model";
import { useArchiveState } from "./use-archive-state";

export function useCaptions(): (record: PhotoRecord) => string {
  const { system } = useDevice();
  const unit = useArchiveState((state) => state.prefs.stamp.altitudeUnit);
  // Coming into view renders again, and "Today" may mean another day by then.
  useInView();
  const minute = Math.floor(system.now() / 60_000);
  return useMemo(() => {
    const now = momentAt(minute * 60_000);
    return (record) => captionOf(record, now, unit);
  }, [minute, unit]);
}
