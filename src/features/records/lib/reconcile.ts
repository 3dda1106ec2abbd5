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
        return { ...record, thumbPath: thumb, stampedPath: null, ...AWAITING_RENDER };
      }
      return thumb === record.thumbPath ? record : { ...record, thumbPath: thumb };
    });
}

/** An orphan's stamped file is the last trace of where it was taken, so it is kept as it is. */
export function reuniteWithStamps(
  records: PhotoRecord[],
  orphanIds: string[],
  onDisk: string[],
): PhotoRecord[] {
  const orphans = new Set(orphanIds);
  const stamps = new Map(
    onDisk.filter((path) => path.startsWith(FOLDER.stamped)).map((path) => [idOf(path), path]),
  );
  return records.map((record) => {
    const stampedPath = orphans.has(record.id) && stamps.get(record.id);
    return stampedPath ? { ...record, stampedPath, renderState: "rendered" } : record;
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
