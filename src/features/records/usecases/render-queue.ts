import type { PhotoRecord } from "../lib/model";
import type { Archive, ArchiveState } from "../stores/archive";
import { noteOutcome } from "./commit";
import { renderRecord } from "./render-record";
import { saveToPhotos } from "./send-photo";

/** Works through pending records, one at a time, whenever rendering is allowed. */
export function startRenderQueue(archive: Archive): void {
  const { store, toasts } = archive;
  let working = false;

  async function work(): Promise<void> {
    if (working) return;
    working = true;
    try {
      for (let job = nextJob(store.getState()); job; job = nextJob(store.getState())) {
        await (job.renderState === "pending"
          ? renderRecord(archive, job)
          : grantWish(archive, job));
      }
    } finally {
      working = false;
    }
  }

  store.subscribe(() => void work().catch(toasts.report));
}

/** The record changed last goes first, since that is the one the user is looking at. */
function nextJob({ records, renderAllowed, status }: ArchiveState): PhotoRecord | undefined {
  if (!renderAllowed || status !== "ready") return undefined;
  let next: PhotoRecord | undefined;
  for (const record of records) {
    const { renderState, exportWanted } = record;
    const waiting = renderState === "pending" || (renderState === "rendered" && exportWanted);
    if (waiting && (!next || record.updatedAt > next.updatedAt)) next = record;
  }
  return next;
}

async function grantWish(archive: Archive, { id }: PhotoRecord): Promise<void> {
  try {
    await saveToPhotos(archive, id);
  } catch (error) {
    archive.toasts.report(error);
    await noteOutcome(archive, id, { exportWanted: false });
  }
}
