import type { Device } from "@/device/device";
import { inspectJpeg } from "@/features/stamp/jpeg/inspect";

import { type Draft, type Edits, type StoredDraft, StoredDraftSchema } from "../lib/model";
import { draftPath, FOLDER, idOf, originalPath } from "../lib/paths";
import { toRenderError } from "../lib/render-error";
import { type JsonFile, jsonFile } from "../storage/json-file";
import { failAsWriteError } from "../storage/space";
import type { Archive } from "../stores/archive";

export function draftFile(device: Device, id: string): JsonFile<StoredDraft> {
  return jsonFile(device, draftPath(id), StoredDraftSchema);
}

/** Never rejects: a photo that cannot be stamped is still kept. */
export async function measureDraft(
  device: Device,
  id: string,
  stored: StoredDraft,
): Promise<Draft> {
  try {
    const size = inspectJpeg(await device.files.readBytes(originalPath(id)));
    return { id, ...stored, ...size, renderError: null };
  } catch (error) {
    return { id, ...stored, width: 0, height: 0, renderError: toRenderError(error) };
  }
}

/** The drafts that an earlier run left. Those already saved, or with no photo, are removed. */
export async function loadDrafts(archive: Archive, savedIds: Set<string>): Promise<Draft[]> {
  const { device, capturedIds } = archive;
  const drafts: Draft[] = [];
  for (const id of new Set((await device.files.list(FOLDER.drafts)).map(idOf))) {
    if (capturedIds.has(id)) continue;
    const file = draftFile(device, id);
    const { value } = await file.open();
    if (value && !savedIds.has(id) && (await device.files.exists(originalPath(id)))) {
      drafts.push(await measureDraft(device, id, value));
    } else {
      await file.remove();
    }
  }
  return drafts;
}

export function findDraft({ store }: Archive, id: string): Draft | undefined {
  return store.getState().drafts.find((draft) => draft.id === id);
}

/** Mirrors what is typed to disk, so that it survives a kill. */
export function reviseDraft(archive: Archive, id: string, edits: Edits): Promise<void> {
  archive.store.setState(({ drafts }) => ({
    drafts: drafts.map((draft) => (draft.id === id ? { ...draft, edits } : draft)),
  }));
  return archive.writeLock.runExclusive(async () => {
    const draft = findDraft(archive, id);
    const overtaken = draft?.edits !== edits;
    if (overtaken) return;
    // The text is still on screen, and Save reports a disk that keeps failing.
    await draftFile(archive.device, id)
      .write({ shot: draft.shot, edits })
      .catch(() => undefined);
  });
}

/** Call it while holding the write lock. */
export async function forgetDraft({ device, store }: Archive, id: string): Promise<void> {
  store.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => draft.id !== id) }));
  await draftFile(device, id).remove();
}

export function discardDraft(archive: Archive, id: string): Promise<void> {
  const { files } = archive.device;
  return archive.writeLock.runExclusive(async () => {
    // Once it is saved, the photo belongs to its record.
    if (!findDraft(archive, id)) return;
    // The photo goes first. Left without its draft, it would come back as a recovered photo.
    await files.remove(originalPath(id)).catch(failAsWriteError(files));
    await forgetDraft(archive, id);
  });
}
