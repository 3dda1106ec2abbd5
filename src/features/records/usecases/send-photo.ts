import { failAs, FixstampError } from "@/lib/errors";

import { findRecord, stampOf } from "../lib/library-index";
import type { PhotoRecord } from "../lib/model";
import { shareName } from "../lib/share-name";
import type { Archive } from "../stores/archive";
import { noteOutcome } from "./commit";

/** Shares the stamped image once it is up to date, unless `stillWanted` says no by then. */
export async function shareStamped(
  archive: Archive,
  id: string,
  stillWanted: () => boolean,
): Promise<void> {
  const { path, name } = await waitForStampedFile(archive, id);
  if (stillWanted()) await share(archive, path, name);
}

/** The way out for a photo that cannot be stamped. */
export function shareOriginal(archive: Archive, record: PhotoRecord): Promise<void> {
  return share(archive, record.originalPath, "Fixstamp-original.jpg");
}

export async function saveToPhotos(archive: Archive, id: string): Promise<void> {
  const { cache, permissions, photoLibrary } = archive.device;
  const { path, name } = await waitForStampedFile(archive, id);
  const permission = await permissions.request("photos").catch(failAs("export-failed"));
  if (permission !== "granted") throw new FixstampError("photos-refused");

  const copy = await cache.copyToScratch(path, name).catch(failAs("export-failed"));
  try {
    await photoLibrary.add(copy).catch(failAs("export-failed"));
  } finally {
    await cache.remove(copy).catch(() => undefined);
  }
  archive.toasts.confirm("Saved to Photos");

  const record = findRecord(archive.store.getState(), id);
  if (record?.renderState === "rendered" && record.stampedPath === path) {
    await noteOutcome(archive, id, { exportedToLibrary: true, exportWanted: false });
  }
}

function share({ device }: Archive, path: string, name: string): Promise<void> {
  // The copy stays, because the receiving app may read it after the sheet has closed.
  return device.cache
    .copyToScratch(path, name)
    .then((uri) => device.sharing.share(uri))
    .catch(failAs("share-failed"));
}

/** Resolves once record `id` has no pending render, so that an outdated image is never sent. */
async function waitForStampedFile(
  { store }: Archive,
  id: string,
): Promise<{ path: string; name: string }> {
  let record = findRecord(store.getState(), id);
  while (record?.renderState === "pending") {
    await new Promise<void>((resolve) => {
      const unsubscribe = store.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
    record = findRecord(store.getState(), id);
  }
  if (!record) throw new FixstampError("photo-gone");
  if (record.renderState === "failed" || record.stampedPath === null) {
    throw new FixstampError(record.renderError ?? "render-failed");
  }
  const stamp = stampOf(store.getState().stampSettings, record);
  // A locked stamp does not show `record.title`, so the file name must not contain it.
  const name = shareName(record.stampLocked ? { ...stamp, title: "" } : stamp);
  return { path: record.stampedPath, name };
}
