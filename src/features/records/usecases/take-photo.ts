import type { Camera } from "@/device/camera";
import type { Shot } from "@/features/stamp/lib/disclosure";
import { failAs, FixstampError } from "@/lib/errors";

import type { Draft } from "../lib/model";
import { originalPath } from "../lib/paths";
import { defaultEdits } from "../lib/prefs";
import { failAsWriteError } from "../storage/space";
import type { Archive } from "../stores/archive";
import { draftFile, measureDraft } from "./drafts";

const CAMERA_TIMEOUT_MS = 30_000;

/** Takes the photo for a shot that is already frozen, and keeps both as a draft. */
export async function takePhoto(archive: Archive, camera: Camera, shot: Shot): Promise<Draft> {
  const { device, store } = archive;
  if (store.getState().status === "newer-format") throw new FixstampError("newer-format");

  const id = device.system.newId();
  archive.capturedIds.add(id);
  const stored = { shot, edits: defaultEdits(store.getState().prefs) };
  const file = draftFile(device, id);

  const uri = await expose(camera).catch(failAs("camera-failed"));
  const keep = async (): Promise<void> => {
    // The fix goes down first, so that no photo is ever on disk without it.
    await file.write(stored);
    await device.cache.moveToDocuments(uri, originalPath(id));
  };
  // The moment cannot be had again, so it is worth a second try.
  await keep()
    .catch(keep)
    .catch(async (error: unknown) => {
      await Promise.allSettled([file.remove(), device.cache.remove(uri)]);
      return failAsWriteError(device.files)(error);
    });

  const draft = await measureDraft(device, id, stored);
  store.setState(({ drafts }) => ({ drafts: [draft, ...drafts] }));
  return draft;
}

/** On Android a capture can fail by never answering. */
function expose(camera: Camera): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error("The camera timed out.")), CAMERA_TIMEOUT_MS);
    camera
      .takePhoto()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
