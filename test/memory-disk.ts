/**
 * The document and cache directories as two maps, as strict as a phone's. Every operation first
 * passes `disk.intercept`, which can watch it, delay it or fail it.
 */
export function createMemoryDisk(documents = new Map(), cached = new Map()) {
  const take = (from, key) => {
    if (!from.has(key)) throw new Error(`${key} does not exist.`);
    return from.get(key);
  };
  const moveIn = (from, key, path) => {
    if (documents.has(path)) throw new Error(`${path} exists.`);
    documents.set(path, take(from, key));
    from.delete(key);
  };
  const intercepted = (operations) =>
    Object.fromEntries(
      Object.entries(operations).map(([name, perform]) => [
        name,
        async (...args) => {
          await disk.intercept(name, ...args);
          return perform(...args);
        },
      ]),
    );

  const disk = {
    documents,
    cached,
    free: 32e9,
    intercept: () => undefined,
    paths: () => [...documents.keys()].sort(),
    clone: () => createMemoryDisk(new Map(documents), new Map(cached)),
    /** What a write leaves when it is cut off halfway. */
    tear(path, contents) {
      const whole = Buffer.from(contents);
      documents.set(path, whole.subarray(0, whole.length / 2));
    },
    files: {
      uri: (path) => `documents://${path}`,
      ...intercepted({
        exists: (path) => documents.has(path),
        list: (folder) => disk.paths().filter((path) => path.startsWith(`${folder}/`)),
        readBytes: (path) => new Uint8Array(take(documents, path)),
        readText: (path) => take(documents, path).toString(),
        write: (path, contents) => void documents.set(path, Buffer.from(contents)),
        move: (from, to) => moveIn(documents, from, to),
        remove: (path) => void documents.delete(path),
        freeBytes: () => disk.free,
        usedBytes: () => [...documents.values()].reduce((sum, { length }) => sum + length, 0),
      }),
    },
    cache: intercepted({
      moveToDocuments: (uri, path) => moveIn(cached, uri, path),
      copyToScratch(path, name) {
        cached.set(`scratch/${name}`, take(documents, path));
        return `scratch/${name}`;
      },
      remove: (uri) => void cached.delete(uri),
      clearScratch: () =>
        cached.forEach((_, uri) => uri.startsWith("scratch/") && cached.delete(uri)),
      clear: () => cached.clear(),
    }),
  };
  return disk;
}
