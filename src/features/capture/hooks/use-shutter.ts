import { router, useIsFocused } from "expo-router";
import { type RefObject, useEffect, useRef } from "react";

import { type Task, useTask } from "@/components/use-task";
import type { Camera } from "@/device/camera";
import { useFixTracker } from "@/features/fix/stores/fix-tracker";
import { useArchiveState } from "@/features/records/hooks/use-archive-state";
import { useArchive } from "@/features/records/stores/archive";
import { takePhoto } from "@/features/records/usecases/take-photo";
import { FixstampError } from "@/lib/errors";
import { momentAt } from "@/lib/time";

/** Takes a photo, and opens the editor for any unsaved draft, including one from an earlier run. */
export function useShutter(
  camera: RefObject<Camera | null>,
  onCameraError: () => void,
): Task & { locked: boolean } {
  const archive = useArchive();
  const tracker = useFixTracker();
  const focused = useIsFocused();
  const draftId = useArchiveState((state) => state.drafts[0]?.id);
  const readOnly = useArchiveState((state) => state.status === "newer-format");

  // The user may switch tabs while the camera works, and still has to see the photo.
  const isDraftExpected = useRef(false);

  useEffect(() => {
    if (!draftId || !(focused || isDraftExpected.current)) return;
    isDraftExpected.current = false;
    router.push({ pathname: "/editor", params: { id: draftId } });
  }, [focused, draftId]);

  const task = useTask(async () => {
    // Frozen before anything is awaited: the camera can take seconds, and the user keeps walking.
    const now = archive.device.system.now();
    const shot = { ...momentAt(now), ...tracker.freeze(now), recovered: false };
    if (!camera.current) throw new FixstampError("camera-failed");
    isDraftExpected.current = true;
    try {
      await takePhoto(archive, camera.current, shot);
    } catch (error) {
      if (error instanceof FixstampError && error.code === "camera-failed") onCameraError();
      throw error;
    }
  });

  return { ...task, locked: task.busy || readOnly || draftId !== undefined };
}
