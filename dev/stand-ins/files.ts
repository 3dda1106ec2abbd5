import type { Cache, Files } from "@/device/files";

import { bytesOf, fetchBlob } from "../fetch-asset";
import type { Disk } from "./disk";
import type { Fault } from "./faults";

const FREE_BYTES = { usual: 32e9, full: 1e6 };

function read(disk: Disk, path: string): Blob {
  const blob = disk.get(path);
  if (!blob) throw new Error(`${path} does not exist.`);
  return blob;
}

function requireWritable(faults: ReadonlySet<Fault>): void {
  if (faults.has("write")) throw new Error("The write fault is on.");
}

function requireVacant(disk: Disk, path: string): void {
  if (disk.get(path)) throw new Error(`${path} exists.`);
}

export function createFiles(disk: Disk, faults: ReadonlySet<Fault>): Files {
  const uris = new WeakMap<Blob, string>();
  return {
    uri(path) {
      const blob = disk.get(path) ?? new Blob();
      const uri = uris.get(blob) ?? URL.createObjectURL(blob);
      uris.set(blob, uri);
      return uri;
    },
    exists: async (path) => disk.get(path) !== undefined,
    list: async (folder) => disk.paths().filter((path) => path.startsWith(`${folder}/`)),
    readBytes: async (path) => bytesOf(read(disk, path)),
    readText: async (path) => read(disk, path).text(),
    async write(path, contents) {
      const blob = new Blob([contents as BlobPart]);
      // A failed write on a phone can leave a partial file, which the caller has to delete.
      if (faults.has("write")) await disk.change([[path, blob.slice(0, blob.size / 2)]]);
      requireWritable(faults);
      await disk.change([[path, blob]]);
    },
    async move(from, to) {
      requireVacant(disk, to);
      await disk.change([
        [to, read(disk, from)],
        [from, null],
      ]);
    },
    async remove(path) {
      if (disk.get(path)) await disk.change([[path, null]]);
    },
    freeBytes: async () => (faults.has("diskFull") ? FREE_BYTES.full : FREE_BYTES.usual),
    usedBytes: async () => disk.paths().reduce((sum, path) => sum + read(disk, path).size, 0),
  };
}

/** A cached file is an object URL. `download` hands a scratch copy to the user, under its name. */
export function createCache(
  disk: Disk,
  faults: ReadonlySet<Fault>,
): { cache: Cache; download(uri: string): Promise<void> } {
  const scratchNames = new Map<string, string>();

  async function clearScratch(): Promise<void> {
    for (const uri of scratchNames.keys()) URL.revokeObjectURL(uri);
    scratchNames.clear();
  }

  return {
    cache: {
      async moveToDocuments(uri, path) {
        requireWritable(faults);
        requireVacant(disk, path);
        await disk.change([[path, await fetchBlob(uri)]]);
        URL.revokeObjectURL(uri);
      },
      async copyToScratch(path, fileName) {
        requireWritable(faults);
        const uri = URL.createObjectURL(new Blob([read(disk, path)], { type: "image/jpeg" }));
        scratchNames.set(uri, fileName);
        return uri;
      },
      remove: async (uri) => URL.revokeObjectURL(uri),
      clearScratch,
      clear: clearScratch,
    },
    async download(href) {
      Object.assign(document.createElement("a"), {
        href,
        download: scratchNames.get(href),
      }).click();
    },
  };
}
