import { Directory, File, Paths } from "expo-file-system";
// The newer calls visit every file on the JavaScript thread, and on iOS they count space that the
// system would free on demand as taken.
import { getFreeDiskStorageAsync, getInfoAsync, readDirectoryAsync } from "expo-file-system/legacy";

import type { Cache, Files } from "../files";

const SCRATCH = "Outgoing";
// Where expo-camera and expo-image-manipulator put their output.
const TOOL_FOLDERS = ["Camera", "ImageManipulator"];

// A File follows its own moves, so each operation makes a new one.
const documentAt = (path: string): File => new File(Paths.document, path);

function withFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function removeIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const files: Files = {
  uri: (path) => documentAt(path).uri,
  exists: async (path) => documentAt(path).exists,
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    const names = directory.exists ? await readDirectoryAsync(directory.uri) : [];
    return names.map((name) => `${folder}/${name}`);
  },
  readBytes: async (path) => documentAt(path).bytes(),
  readText: async (path) => documentAt(path).text(),
  async write(path, contents) {
    withFolder(documentAt(path)).write(contents);
    // On a full disk, Android can stop short of the last byte without an error.
    if (typeof contents !== "string" && documentAt(path).size !== contents.byteLength) {
      throw new Error(`${path} was only partly written.`);
    }
  },
  move: async (from, to) => documentAt(from).move(withFolder(documentAt(to))),
  remove: async (path) => removeIfPresent(documentAt(path)),
  freeBytes: () => getFreeDiskStorageAsync(),
  async usedBytes() {
    const info = await getInfoAsync(Paths.document.uri);
    return info.exists ? info.size : 0;
  },
};

export const cache: Cache = {
  moveToDocuments: async (uri, path) => new File(uri).move(withFolder(documentAt(path))),
  async copyToScratch(path, fileName) {
    const copy = withFolder(new File(Paths.cache, SCRATCH, fileName));
    await documentAt(path).copy(copy, { overwrite: true });
    return copy.uri;
  },
  remove: async (uri) => removeIfPresent(new File(uri)),
  clearScratch: async () => removeIfPresent(new Directory(Paths.cache, SCRATCH)),
  async clear() {
    for (const name of [SCRATCH, ...TOOL_FOLDERS])
      removeIfPresent(new Directory(Paths.cache, name));
  },
};
