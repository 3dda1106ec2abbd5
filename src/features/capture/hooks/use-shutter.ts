import { router, useIsFocused, useNavigation } from "expo-router";
import { type RefObject, useEffect } from "react";

import { type Task, useTask } from "@/components/use-task";
import type { Camera } from "@/device/camera";
import { useFixTracker } from "@/features/fix/stores/fix-tracker";
import { useArchiveState } from "@/features/records/hooks/use-archive-state";
import { useArchive } from "@/features/records/stores/archive";
import { takePhoto } from "@/features/records/usecases/take-photo";
import { FixstampError } from "@/lib/errors";
import { momentAt } from "@/lib/time";

const openEditor = (id: string): void => router.push({ pathname: "/editor", params: { id } });

/** Takes a photo and leads to the editor, as does a draft that an earlier run left. */
export function useShutter(camera: RefObject<Camera | null>): Task & { locked: boolean } {
  const archive = useArchive();
  const tracker = useFixTracker();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const draftId = useArchiveState((state) => state.drafts[0]?.id);
  const readOnly = useArchiveState((state) => state.status === "newer-format");

  useEffect(() => {
    if (focused && draftId) openEditor(draftId);
  }, [focused, draftId]);

  const task = useTask(async () => {
    // Frozen before anything is awaited: the camera can take seconds, and the user keeps walking.
    const now = archive.device.system.now();
    const shot = { ...momentAt(now), ...tracker.freeze(now), recovered: false };
    if (!camera.current) throw new FixstampError("camera-failed");
    const { id } = await takePhoto(archive, camera.current, shot);
    if (!navigation.isFocused()) openEditor(id);
  });

  return { ...task, locked: task.busy || readOnly || draftId !== undefined };
}
