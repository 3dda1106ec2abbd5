import type { Device } from "@/device/device";
import { FixstampError } from "@/lib/errors";

import { compact, withChange } from "../lib/library-index";
import { type LibraryIndex, LibraryIndexSchema, type PhotoRecord } from "../lib/model";
import { INDEX_PATH } from "../lib/paths";
import { type JsonFile, jsonFile } from "../storage/json-file";
import { failAsWriteError } from "../storage/space";
import type { Archive } from "../stores/archive";

export function indexFile(device: Device): JsonFile<LibraryIndex> {
  return jsonFile(device, INDEX_PATH, LibraryIndexSchema);
}

export function timestamp({ device }: Archive): string {
  return new Date(device.system.now()).toISOString();
}

/** Runs `work` once the library has loaded and every earlier change has ended. */
export function withLibrary<T>(
  archive: Archive,
  work: (index: LibraryIndex) => Promise<T>,
): Promise<T> {
  return archive.writeLock.runExclusive(() => {
    const state = archive.store.getState();
    if (state.status === "ready") return work(state);
    throw new FixstampError(state.status === "loading" ? "library-unreadable" : state.status);
  });
}

/** Stores the index, and only then shows it. Call it inside `withLibrary`. */
export async function commit({ device, store }: Archive, next: LibraryIndex): Promise<void> {
  const index = compact(next);
  await indexFile(device).write(index).catch(failAsWriteError(device.files));
  store.setState(index);
}

export function commitChange(
  archive: Archive,
  id: string,
  change: Partial<PhotoRecord>,
): Promise<void> {
  return withLibrary(archive, (index) => commit(archive, withChange(index, id, change)));
}

/** For what has happened whether or not it can be stored. The next commit carries it to disk. */
export function noteOutcome(
  archive: Archive,
  id: string,
  outcome: Partial<PhotoRecord>,
): Promise<void> {
  return withLibrary(archive, async (index) => {
    const next = compact(withChange(index, id, outcome));
    await commit(archive, next).catch(() => archive.store.setState(next));
  });
}
