import { inspectJpeg } from "@/features/stamp/jpeg/inspect";
import { FixstampError, messageFor } from "@/lib/errors";
import type { Size } from "@/lib/size";

import { findRecord, stampOf, withChange } from "../lib/library-index";
import type { LibraryIndex, PhotoRecord } from "../lib/model";
import { stampedPath } from "../lib/paths";
import { toRenderError } from "../lib/render-error";
import { failAsWriteError, requireSpace } from "../storage/space";
import { tidyAway } from "../storage/tidy-away";
import type { Archive } from "../stores/archive";
import { commit, commitChange, noteOutcome, withLibrary } from "./commit";
import { ensureThumbnail } from "./thumbnail";

const MAX_UNFINISHED_RENDERS = 2;

/** Stamps a pending record from its original. A failure ends up on the record and in a toast. */
export async function renderRecord(archive: Archive, record: PhotoRecord): Promise<void> {
  const { device, stamper, store } = archive;
  const { id, unfinishedRenders } = record;
  const stamp = stampOf(store.getState().stampSettings, record);
  let { thumbPath } = record;

  try {
    if (unfinishedRenders >= MAX_UNFINISHED_RENDERS) throw new FixstampError("render-interrupted");
    // Counted before the work, since a photo that crashes the app leaves no chance afterwards.
    await commitChange(archive, id, { unfinishedRenders: unfinishedRenders + 1 });

    const original = await device.files.readBytes(record.originalPath);
    const size = inspectJpeg(original);
    thumbPath = await ensureThumbnail(device, record, size);
    await requireSpace(device.files);
    const prepared = await stamper.prepare(stamp, size);

    // The user may have gone back to the camera, or changed the photo, during those waits.
    const wanted = store.getState().renderAllowed && isUnchanged(store.getState(), record);
    const done =
      wanted && (await publish(archive, record, prepared.applyTo(original), size, thumbPath));
    if (!done) await noteOutcome(archive, id, { thumbPath, unfinishedRenders });
  } catch (error) {
    const renderError = toRenderError(error);
    if (isUnchanged(store.getState(), record)) {
      archive.toasts.warn(messageFor(renderError));
      await noteOutcome(archive, id, { thumbPath, renderState: "failed", renderError });
    }
  }

  if (!findRecord(store.getState(), id)) await tidyAway(device.files, [thumbPath]);
}

/** Swaps the new file in for the old one. False when an edit or a delete has overtaken it. */
async function publish(
  archive: Archive,
  record: PhotoRecord,
  jpeg: Uint8Array,
  size: Size,
  thumbPath: string | null,
): Promise<boolean> {
  const { files, system } = archive.device;
  const path = stampedPath(record.id, system.newId());
  let published = false;
  try {
    await files.write(path, jpeg).catch(failAsWriteError(files));
    await withLibrary(archive, async (index) => {
      if (!isUnchanged(index, record)) return;
      const rendered = { renderState: "rendered", unfinishedRenders: 0 } as const;
      const change = { ...size, ...rendered, thumbPath, stampedPath: path };
      await commit(archive, withChange(index, record.id, change));
      published = true;
    });
    return published;
  } finally {
    await tidyAway(files, [published ? record.stampedPath : path]);
  }
}

function isUnchanged(index: LibraryIndex, before: PhotoRecord): boolean {
  const now = findRecord(index, before.id);
  return now?.title === before.title && now.stampSettingsId === before.stampSettingsId;
}
