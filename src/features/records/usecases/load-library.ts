import { shallow } from "zustand/shallow";

import type { Files } from "@/device/files";
import { NO_FIX } from "@/features/fix/lib/frozen-fix";
import { classify } from "@/lib/errors";
import { countPhotos } from "@/lib/text";
import { momentAt } from "@/lib/time";

import { compact, EMPTY_INDEX, filesOf, withDrafts } from "../lib/library-index";
import type { Draft, LibraryIndex } from "../lib/model";
import { FOLDER } from "../lib/paths";
import { DEFAULT_PREFS, defaultEdits } from "../lib/prefs";
import { attachStampedFiles, findOrphans, findStrays, matchToDisk } from "../lib/reconcile";
import { tidyAway } from "../storage/tidy-away";
import type { Archive } from "../stores/archive";
import { commit, indexFile, timestamp } from "./commit";
import { loadDrafts, measureDraft } from "./drafts";

/** Reads the library and mends what an earlier run left unfinished. The outcome is its status. */
export function loadLibrary(archive: Archive): Promise<void> {
  return archive.writeLock.runExclusive(async () => {
    if (archive.store.getState().status === "ready") return;
    try {
      await loadAndMend(archive);
    } catch (error) {
      const { code } = classify(error, "library-unreadable");
      archive.store.setState({ status: code === "newer-format" ? code : "library-unreadable" });
    }
  });
}

async function loadAndMend(archive: Archive): Promise<void> {
  const { device, store, toasts } = archive;
  const { value, damaged } = await indexFile(device).open();
  const stored = value ?? EMPTY_INDEX;

  const drafts = await loadDrafts(archive, new Set(stored.records.map(({ id }) => id)));
  const onDisk = await listPhotoFiles(device.files, stored);

  const draftIds = new Set([...archive.capturedIds, ...drafts.map(({ id }) => id)]);
  const orphanIds = findOrphans(stored, onDisk, draftIds);
  const whole = orphanIds.length > 0 ? await recover(archive, stored, orphanIds, onDisk) : stored;
  const matched = { ...whole, records: matchToDisk(whole.records, onDisk) };

  const stuck = await tidyAway(device.files, findStrays(matched, onDisk));
  const deleting = stored.deleting.filter((path) => stuck.includes(path));
  const mended = compact({ ...matched, deleting });
  if (damaged || stored.deleting.length > 0 || !shallow(mended.records, stored.records)) {
    // A full disk must not lock the user out of the photos that they need to delete.
    await commit(archive, mended).catch(toasts.report);
  }

  const repairNotice = describeRepair(damaged, value !== null, orphanIds.length);
  if (repairNotice) toasts.warn("Your library needed repair. The Library tab says what was done.");
  store.setState((state) => ({
    ...mended,
    status: "ready",
    repairNotice,
    drafts: [...state.drafts, ...drafts],
  }));
}

/** A listing can come back short without an error, so a file counts as missing only when asked for. */
async function listPhotoFiles(files: Files, index: LibraryIndex): Promise<string[]> {
  const folders = [FOLDER.originals, FOLDER.stamped, FOLDER.thumbs];
  const found = new Set((await Promise.all(folders.map((folder) => files.list(folder)))).flat());
  for (const path of index.records.flatMap(filesOf)) {
    if (!found.has(path) && (await files.exists(path))) found.add(path);
  }
  return [...found];
}

async function recover(
  archive: Archive,
  index: LibraryIndex,
  orphanIds: string[],
  onDisk: string[],
): Promise<LibraryIndex> {
  const shot = { ...momentAt(archive.device.system.now()), ...NO_FIX, recovered: true };
  const edits = defaultEdits(DEFAULT_PREFS);
  const found: Draft[] = [];
  for (const id of orphanIds) found.push(await measureDraft(archive.device, id, { shot, edits }));
  const next = withDrafts(index, found, timestamp(archive));
  return { ...next, records: attachStampedFiles(next.records, orphanIds, onDisk) };
}

function describeRepair(damaged: boolean, hadGoodCopy: boolean, recovered: number): string | null {
  const sentences = [
    damaged && "The library's index was damaged and has been set aside.",
    damaged && hadGoodCopy && "The last good copy is in use, so your latest change may be missing.",
    recovered > 0 && `Recovered ${countPhotos(recovered)} with no record of place or time.`,
  ];
  return sentences.filter(Boolean).join(" ") || null;
}
