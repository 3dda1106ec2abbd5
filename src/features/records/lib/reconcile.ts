import { AWAITING_RENDER, filesOf } from "./library-index";
import type { LibraryIndex, PhotoRecord } from "./model";
import { FOLDER, idOf, originalPath, thumbPath } from "./paths";

/** The ids of originals that neither a record, a draft nor an unfinished delete accounts for. */
export function findOrphans(
  index: LibraryIndex,
  onDisk: string[],
  draftIds: ReadonlySet<string>,
): string[] {
  const known = new Set([...index.records.map((record) => record.originalPath), ...index.deleting]);
  return onDisk
    .filter((path) => isOriginal(path) && !known.has(path) && path === originalPath(idOf(path)))
    .map(idOf)
    .filter((id) => !draftIds.has(id));
}

/** Makes the records agree with the disk. A record that already does keeps its identity. */
export function matchToDisk(records: PhotoRecord[], onDisk: string[]): PhotoRecord[] {
  const present = new Set<string | null>(onDisk);
  return records
    .filter((record) => present.has(record.originalPath) || present.has(record.stampedPath))
    .map((record) => {
      const thumb = present.has(thumbPath(record.id)) ? thumbPath(record.id) : null;
      if (record.stampedPath !== null && !present.has(record.stampedPath)) {
        return {
          ...record,
          ...AWAITING_RENDER,
          thumbPath: thumb,
          stampedPath: null,
          stampLocked: false,
        };
      }
      return thumb === record.thumbPath ? record : { ...record, thumbPath: thumb };
    });
}

/** Links each record in `orphanIds` to its stamped file, the only remaining copy of its fix. */
export function attachStampedFiles(
  records: PhotoRecord[],
  orphanIds: string[],
  existingPaths: string[],
): PhotoRecord[] {
  const orphanIdSet = new Set(orphanIds);
  const stampedPaths = existingPaths.filter((path) => path.startsWith(FOLDER.stamped));
  const stampedPathById = new Map(stampedPaths.map((path) => [idOf(path), path]));
  return records.map((record) => {
    const stampedPath = stampedPathById.get(record.id);
    if (!orphanIdSet.has(record.id) || stampedPath === undefined) return record;
    return { ...record, stampedPath, stampLocked: true, renderState: "rendered" };
  });
}

/** Derived files that no record uses, and the rest of an unfinished delete. */
export function findStrays(index: LibraryIndex, onDisk: string[]): string[] {
  const used = new Set(index.records.flatMap(filesOf));
  const deleting = new Set(index.deleting);
  return onDisk.filter((path) => !used.has(path) && (deleting.has(path) || !isOriginal(path)));
}

function isOriginal(path: string): boolean {
  return path.startsWith(FOLDER.originals);
}
